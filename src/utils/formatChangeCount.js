export const formatChangeCount = (count) => (count === 1 ? '1 change' : `${count} changes`);

/** The first letter of `name`, in upper case. Spreading reads a code point, so an emoji stays whole. */
export const getInitial = (name) => [...name.trim().toUpperCase()][0];

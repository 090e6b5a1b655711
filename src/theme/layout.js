/** Flex arrangements to spread into a style. Each centers its children across its direction. */
export const layout = {
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  center: { alignItems: 'center', justifyContent: 'center' },
};

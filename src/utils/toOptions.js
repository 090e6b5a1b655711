/** The options of a choice field or a sheet, from labels by value. */
export const toOptions = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

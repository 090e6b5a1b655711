/** Writes to the system log: the app has no crash-reporting vendor. */
export function reportError(error) {
  // eslint-disable-next-line no-console
  console.error(error);
}

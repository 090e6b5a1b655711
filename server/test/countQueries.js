/** The number of statements, BEGIN and COMMIT included, that `server` runs during `task`. */
export async function countQueries({ db }, task) {
  let queryCount = 0;
  const countQuery = () => (queryCount += 1);
  db.on('query', countQuery);
  try {
    await task();
  } finally {
    db.off('query', countQuery);
  }
  return queryCount;
}

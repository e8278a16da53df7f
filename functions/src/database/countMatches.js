/** Returns the number of documents that the query matches, at the cost of one read for 1,000. */
export async function countMatches(query) {
  const snapshot = await query.count().get();
  return snapshot.data().count;
}

/**
 * Deletes every document that the query matches. A BulkWriter throttles itself, and has no limit on
 * the total size of the documents, as an atomic commit has.
 */
export async function deleteMatches(query) {
  const { docs } = await query.select().get();
  if (docs.length === 0) return;
  const writer = query.firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}

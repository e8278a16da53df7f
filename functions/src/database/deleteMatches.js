/**
 * Deletes every document that any of the queries matches. A BulkWriter retries on contention, and
 * has no limit on the total size of the documents, as an atomic commit has.
 */
export async function deleteMatches(db, queries) {
  const snapshots = await Promise.all(queries.map((query) => query.select().get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  if (documents.length === 0) return;
  // The default of 500 writes a second suits sustained traffic. This is one burst that a user waits
  // for, and the writer still keeps at most 500 deletes pending.
  const writer = db.bulkWriter({ throttling: false });
  await Promise.all([...documents.map(({ ref }) => writer.delete(ref)), writer.close()]);
}

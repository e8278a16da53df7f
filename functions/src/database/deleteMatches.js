/**
 * Deletes every document that any of the queries matches. A BulkWriter retries on contention, and
 * has no limit on the total size of the documents, as an atomic commit has.
 */
export async function deleteMatches(db, queries) {
  const snapshots = await Promise.all(queries.map((query) => query.select().get()));
  const paths = new Set(snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.path)));
  if (paths.size === 0) return;
  // The default of 500 writes a second suits sustained traffic. This is one burst that a user waits
  // for, and the writer still keeps at most 500 deletes pending.
  const writer = db.bulkWriter({ throttling: false });
  const deletions = Array.from(paths, (path) => writer.delete(db.doc(path)));
  await Promise.all([...deletions, writer.close()]);
}

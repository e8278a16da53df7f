/** Returns `{ [path]: data }` for every document in Firestore. */
export async function readAllDocuments({ db }) {
  const collections = await db.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}

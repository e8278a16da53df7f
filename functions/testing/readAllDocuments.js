/** Returns the snapshot of every document in Firestore. */
export async function readAllSnapshots({ db }) {
  const collections = await db.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs);
}

// Jest compares a Buffer slowly, one byte at a time.
function encodeContent(data) {
  return data.content ? { ...data, content: data.content.toString('base64') } : data;
}

/** Returns `{ [path]: data }` for every document in Firestore, with a photo's content in base64. */
export async function readAllDocuments(backend) {
  const snapshots = await readAllSnapshots(backend);
  return Object.fromEntries(
    snapshots.map((snapshot) => [snapshot.ref.path, encodeContent(snapshot.data())]),
  );
}

rules_version = '2';

// Firestore is the database of the `api` function, whose Admin SDK bypasses these rules.
// Clients write only through routes, which check the document's owner and set roles themselves.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}

/** Returns a fake deviceShareSheet. `sharedLinks` has each `{ title, text, url }` it was given. */
export function createFakeShareSheet() {
  const sharedLinks = [];
  return { sharedLinks, shareLink: async (link) => void sharedLinks.push(link) };
}

/** Returns a photo as responses carry it. URLs are derived, so apiBaseUrl can change. */
export function serialisePhoto({ id, width, height, bytes }, apiBaseUrl) {
  const url = `${apiBaseUrl}/photos/${id}`;
  return { id, url, thumbnailUrl: `${url}/thumbnail`, width, height, bytes, format: 'jpg' };
}

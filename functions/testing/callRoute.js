/** Posts JSON to a route, as `user` if given. Returns `{ status, body }`. */
export async function callRoute(baseUrl, routeName, body = {}, user = null) {
  const response = await fetch(`${baseUrl}/${routeName}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(user && { Authorization: `Bearer ${user.idToken}` }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** Keeps a member's data out of HTTP caches. A route that may be cached replaces the header. */
export function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/**
 * Converts `path`, which starts at the server's root, to a reference relative
 * to `request.url`. The browser resolves it against the address that it used,
 * so it is correct both behind a proxy's path prefix and without the proxy.
 */
export function resolveUrl(request, path) {
  const [requestPath] = request.url.split('?');
  const directoryDepth = requestPath.slice(1).split('/').length - 1;
  return `./${'../'.repeat(directoryDepth)}${path.slice(1)}`;
}

export function redirectTo(reply, path) {
  return reply.redirect(resolveUrl(reply.request, path), 303);
}

// Without `path`, the browser scopes a cookie to the directory of the request
// that set it, which includes a proxy's path prefix.
export const COOKIE_OPTIONS = {
  httpOnly: true,
  sameSite: 'lax',
  secure: 'auto',
};

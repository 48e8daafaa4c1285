/** Returns a function that requests tiles as the app does: by URL alone. */
export async function createTileClient(
  server,
  user,
  templateName = 'tileUrlTemplate',
) {
  const template = (await user.get('/me')).json()[templateName];
  return (tilePath, options) =>
    server.anonymous.get(template.replace('{z}/{x}/{y}', tilePath), options);
}

export function ShareAlbumScreen() {
  return null;
}

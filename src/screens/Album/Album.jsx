export function AlbumScreen() {
  return null;
}

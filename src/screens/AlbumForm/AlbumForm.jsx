export function AlbumFormScreen() {
  return null;
}

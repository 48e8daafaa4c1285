export function AlbumsScreen() {
  return null;
}

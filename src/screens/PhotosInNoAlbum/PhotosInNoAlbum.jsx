export function PhotosInNoAlbumScreen() {
  return null;
}

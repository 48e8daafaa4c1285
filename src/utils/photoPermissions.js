/**
 * Returns the actions that `userId` may apply to all of `photos`. `album` is
 * the album being browsed, if any. The server enforces the same rules.
 */
export function getPhotoPermissions({ photos, album, userId }) {
  const isUploader = photos.every(photo => photo.uploaderId === userId);
  return {
    canDelete: isUploader,
    canAddToAlbum: isUploader,
    canRemove: album !== undefined && (isUploader || album.ownerId === userId),
  };
}

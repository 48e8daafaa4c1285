export function buildDeleteConfirmation(t, photos, album) {
  const count = photos.length;
  const albumIds = new Set(photos.flatMap(photo => photo.albumIds));
  albumIds.delete(album?.id);
  const albumWarning = t(album ? 'delete.otherAlbums' : 'delete.albums', {
    count: albumIds.size,
  });
  const permanenceWarning = t('delete.message', { count });
  return {
    title:
      count === 1
        ? t(`delete.singleTitle.${photos[0].kind}`)
        : t('delete.title', { count }),
    message:
      albumIds.size > 0
        ? `${permanenceWarning} ${albumWarning}`
        : permanenceWarning,
    confirmLabel: t('actions.delete'),
    isDestructive: true,
  };
}

export function buildRemoveConfirmation(t, photos, album) {
  return {
    title: t('remove.title', { count: photos.length }),
    message: t('remove.message', { albumTitle: album.title }),
    confirmLabel: t('actions.remove'),
  };
}

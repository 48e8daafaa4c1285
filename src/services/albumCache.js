import { MAX_COVER_PHOTOS } from '@homeroll/common/limits';
import { patchQueries } from './queryClient';
import { queryKeys } from './queryKeys';

export function saveAlbumToCache(queryClient, album) {
  const { stops, legs, ...summary } = album;
  queryClient.setQueryData(queryKeys.album(album.id), album);
  patchQueries(queryClient, queryKeys.albums, albums => {
    const updatedAlbums = albums.filter(({ id }) => id !== album.id);
    updatedAlbums.splice(album.number - 1, 0, summary);
    return renumberAlbums(updatedAlbums);
  });
}

export function removeAlbumFromList(queryClient, albumId) {
  patchQueries(queryClient, queryKeys.albums, albums =>
    renumberAlbums(albums.filter(({ id }) => id !== albumId)),
  );
}

export function addPhotoToAlbumSummary(queryClient, albumId, photo) {
  updateAlbumSummary(queryClient, albumId, album => {
    const { id, thumbUrl, thumbHash } = photo;
    const covers = [
      ...album.covers.filter(cover => cover.id !== id),
      { id, thumbUrl, thumbHash },
    ].slice(0, MAX_COVER_PHOTOS);
    return { covers, photoCount: album.photoCount + 1 };
  });
}

export function removePhotosFromAlbumSummary(queryClient, albumId, photoIds) {
  updateAlbumSummary(queryClient, albumId, album => ({
    covers: album.covers.filter(cover => !photoIds.includes(cover.id)),
    photoCount: Math.max(album.photoCount - photoIds.length, 0),
  }));
}

/** Reloads what only the server computes: dates, numbers and covers. */
export function invalidateAlbumSummaries(queryClient) {
  queryClient.invalidateQueries({ queryKey: queryKeys.albums });
  queryClient.invalidateQueries({ queryKey: queryKeys.allAlbumDetails });
  invalidateSearches(queryClient);
}

export function invalidateAlbumContents(queryClient, albumIds) {
  invalidateAlbumSummaries(queryClient);
  for (const albumId of albumIds) {
    queryClient.invalidateQueries({ queryKey: queryKeys.albumPhotos(albumId) });
  }
}

export function invalidateSearches(queryClient) {
  queryClient.invalidateQueries({ queryKey: queryKeys.allSearchResults });
  queryClient.invalidateQueries({ queryKey: queryKeys.allFacets });
}

// Count changes are not idempotent, so this cannot use patchQueries.
function updateAlbumSummary(queryClient, albumId, getChanges) {
  const updateAlbum = album => {
    if (album?.id !== albumId) {
      return album;
    }
    const changes = getChanges(album);
    const coverPhotoIds = changes.covers.map(cover => cover.id);
    return { ...album, ...changes, coverPhotoIds };
  };
  queryClient.setQueryData(queryKeys.album(albumId), updateAlbum);
  queryClient.setQueryData(queryKeys.albums, albums =>
    albums?.map(updateAlbum),
  );
}

function renumberAlbums(albums) {
  return albums.map((album, index) =>
    album.number === index + 1 ? album : { ...album, number: index + 1 },
  );
}

import { buildPlacesRoute, buildRoute } from '@homeroll/common/journey/route';
import { useMemo } from 'react';
import { usePhotosQuery } from '@/services';

const MAX_PHOTO_PLACES = 30;

/** Returns the first photo's position for each place name. */
function listPhotoPlaces(photos) {
  const placesByName = new Map();
  for (const { placeName, lat, lon } of photos) {
    if (lat !== null && !placesByName.has(placeName)) {
      placesByName.set(placeName, { name: placeName, lat, lon });
    }
  }
  return [...placesByName.values()].slice(0, MAX_PHOTO_PLACES);
}

/**
 * Returns the `route` of the album's journey, else of its place, else of its
 * photos' places, else null. `isPending` is true until that is known.
 */
export function useAlbumRoute(album) {
  const { id, stops, legs, placeName, placeLat, placeLon } = album;
  const needsPhotos =
    stops?.length === 0 && placeLat === null && album.photoCount > 0;
  const photosQuery = usePhotosQuery(
    { albumId: id },
    { enabled: needsPhotos, refetchOnMount: false },
  );
  const photos = needsPhotos ? photosQuery.data?.photos : undefined;

  const route = useMemo(() => {
    if (stops?.length > 0) {
      return buildRoute({ stops, legs });
    }
    const places =
      placeLat === null
        ? listPhotoPlaces(photos ?? [])
        : [{ name: placeName, lat: placeLat, lon: placeLon }];
    return places.length > 0 ? buildPlacesRoute(places) : null;
  }, [stops, legs, placeName, placeLat, placeLon, photos]);

  return {
    route,
    isPending: stops === undefined || (needsPhotos && photosQuery.isPending),
  };
}

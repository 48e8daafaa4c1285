import { fitRoute } from '@homeroll/common/journey/fitRoute';
import { buildLines } from '@homeroll/common/journey/lines';
import { buildPlacesRoute, buildRoute } from '@homeroll/common/journey/route';

/**
 * Returns the route of the `journey`, else of the album's place, else null.
 * The app also falls back to photo positions, which a guest must not get.
 */
export function buildAlbumRoute({ placeName, placeLat, placeLon }, journey) {
  if (journey.stops.length > 0) {
    return buildRoute(journey);
  }
  return placeLat === null
    ? null
    : buildPlacesRoute([{ name: placeName, lat: placeLat, lon: placeLon }]);
}

// The buttons, the summary and the attribution of public/map.css.
function getObstacles({ width, height, isExpanded }) {
  const buttonsHeight = isExpanded ? 168 : 48;
  return [
    {
      x: width - 34,
      y: 10 + buttonsHeight / 2,
      width: 48,
      height: buttonsHeight,
    },
    { x: width - 98, y: height - 40, width: 176, height: 34 },
    { x: width - 150, y: height - 8, width: 300, height: 16 },
  ];
}

/** Returns the `camera`, `markers` and `lines` for a map of the given size. */
export function layoutMap(route, { width, height, isExpanded, scheme }) {
  const obstacles = getObstacles({ width, height, isExpanded });
  return {
    ...fitRoute(route, { width, height, obstacles }),
    lines: buildLines(route, scheme),
  };
}

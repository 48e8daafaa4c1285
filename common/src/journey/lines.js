import { colorsByScheme } from '../designTokens.js';
import { splitAtAntimeridian } from './worldPoints.js';

// Each mode is a stack of strokes, bottom first. `color` is a design token;
// `width` and the dash and gap lengths of `dashPattern` are in points.
export const STROKES_BY_MODE = {
  car: [
    { color: 'onPrimary', width: 8 },
    { color: 'primary', width: 4 },
  ],
  train: [
    { color: 'text', width: 7 },
    { color: 'background', width: 3, dashPattern: [8, 8] },
  ],
  plane: [{ color: 'text', width: 2.5, dashPattern: [8, 6] }],
  boat: [{ color: 'text', width: 3, dashPattern: [12, 4, 3, 4] }],
  walk: [{ color: 'text', width: 5, dashPattern: [0.1, 9], cap: 'round' }],
};

/**
 * Returns the strokes of `route` in paint order, one for each stroke of each
 * mode in use. `segments` is a list of `[lon, lat]` lines.
 */
export function buildLines(route, scheme) {
  return Object.entries(STROKES_BY_MODE).flatMap(([mode, strokes]) => {
    const segments = route.legs
      .filter(leg => leg.mode === mode)
      .flatMap(leg => splitAtAntimeridian(leg.points));

    return segments.length === 0
      ? []
      : strokes.map(({ color, cap = 'butt', ...stroke }, index) => ({
          ...stroke,
          id: `${mode}-${index}`,
          segments,
          color: colorsByScheme[scheme][color],
          cap,
        }));
  });
}

import { areOverlapping, getBoundingBox, isInside } from './boxes.js';
import { findLabelBox } from './labelLayout.js';
import { layoutPins } from './pinLayout.js';
import { getWorldSize, toCoordinates } from './worldPoints.js';

const MODE_ICON_SIZE = 26;

// Enough of a leg stays visible on both sides of its icon to show its style.
const MODE_ICON_CLEARANCE = 7;

// What an icon adds to a layout's score, where the best label adds 1.
const MODE_ICON_QUALITY = 0.25;

// Positions along a leg, in order of preference.
const MODE_ICON_FRACTIONS = [0.5, 0.4, 0.6];

// Boxes that only touch must not count as overlapping after rounding.
const TOUCH_TOLERANCE = -0.5;

function scaleLeg({ mode, points }, worldSize) {
  const scaledPoints = points.map(([x, y]) => [x * worldSize, y * worldSize]);
  return { mode, points: scaledPoints, bounds: getBoundingBox(scaledPoints) };
}

function getPointAlong(points, fraction) {
  const lengths = points
    .slice(1)
    .map(([x, y], index) =>
      Math.hypot(x - points[index][0], y - points[index][1]),
    );
  let remaining = fraction * lengths.reduce((sum, length) => sum + length, 0);
  for (const [index, length] of lengths.entries()) {
    if (remaining < length) {
      const [fromX, fromY] = points[index];
      const [toX, toY] = points[index + 1];
      const ratio = remaining / length;
      return [fromX + (toX - fromX) * ratio, fromY + (toY - fromY) * ratio];
    }
    remaining -= length;
  }
  return points.at(-1);
}

/** A map draws a marker once, on the copy of the world nearest its centre. */
function wrapNear([x, y], centerX, worldSize) {
  return [x - worldSize * Math.round((x - centerX) / worldSize), y];
}

function findModeIconBox(line, { centerX, worldSize, isFree }) {
  return MODE_ICON_FRACTIONS.map(fraction => {
    const point = getPointAlong(line.points, fraction);
    const [x, y] = wrapNear(point, centerX, worldSize);
    return { x, y, width: MODE_ICON_SIZE, height: MODE_ICON_SIZE };
  }).find(box => isFree(box, MODE_ICON_CLEARANCE));
}

/**
 * Places the pins of `route` at `zoom`, then the labels and the mode icons that
 * have room. `viewport` and `obstacles` are boxes in points from the world's
 * corner. A marker is centred at `coordinates` plus `offset`; later markers
 * paint over earlier ones.
 */
export function layoutMarkers(route, { zoom, viewport, obstacles = [] }) {
  const worldSize = getWorldSize(zoom);
  const lines = route.legs.map(leg => scaleLeg(leg, worldSize));
  const centerX = viewport?.x ?? route.stops[0].point[0] * worldSize;
  const stops = route.stops.map(stop => ({
    ...stop,
    point: wrapNear(stop.point, centerX / worldSize, 1),
  }));
  const pins = layoutPins(stops, worldSize);
  const occupiedBoxes = [...obstacles, ...pins];
  const markers = [];

  function isFree(box, gap) {
    return (
      (!viewport || isInside(box, viewport)) &&
      !occupiedBoxes.some(other => areOverlapping(box, other, gap))
    );
  }

  function addMarker({ x, y, width, height }, point, fields) {
    occupiedBoxes.push({ x, y, width, height });
    markers.unshift({
      ...fields,
      coordinates: toCoordinates(point),
      offset: [x - point[0] * worldSize, y - point[1] * worldSize],
      width,
      height,
    });
  }

  pins.forEach((pin, index) => {
    const { point, text, isStart } = pin;
    addMarker(pin, point, { id: `pin-${index}`, kind: 'pin', text, isStart });
  });

  pins.forEach((pin, index) => {
    const box =
      pin.name &&
      findLabelBox(pin, {
        lines,
        isFree: candidate => isFree(candidate, TOUCH_TOLERANCE),
      });
    if (box) {
      addMarker(box, pin.point, {
        id: `label-${index}`,
        kind: 'label',
        text: pin.name,
        alignment: box.alignment,
        quality: box.quality,
      });
    }
  });

  lines.forEach((line, index) => {
    const box = findModeIconBox(line, { centerX, worldSize, isFree });
    if (box) {
      addMarker(box, [box.x / worldSize, box.y / worldSize], {
        id: `mode-${index}`,
        kind: 'mode',
        mode: line.mode,
        quality: MODE_ICON_QUALITY,
      });
    }
  });

  return markers;
}

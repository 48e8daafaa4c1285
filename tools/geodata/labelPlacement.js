import RBush from 'rbush';
import {
  projectToWorld,
  TILE_SIZE,
} from '../../common/src/journey/mercator.js';
import {
  LABEL_STYLES,
  layOutLabel,
} from '../../server/src/geo/basemap/labelLayout.js';
import { formatLabelText } from './fonts.js';

const CITY_POPULATION = 500_000;
const TOWN_POPULATION = 40_000;
const CAPITAL_PRIORITY_FACTOR = 4;
const MAX_TEXT_LENGTH = 26;

// By tile zoom. Deeper tiles show any town for which there is room.
const MIN_PRIORITY_BY_ZOOM = [
  Infinity,
  Infinity,
  3.5e6,
  1.5e6,
  400_000,
  10_000,
];

// Towns above this priority are placed before the names of countries.
const PRIORITY_ABOVE_COUNTRIES = 3e6;
const MIN_COUNTRY_ZOOM = 2;
const MAX_COUNTRY_ZOOM = 6;
const COUNTRY_OFFSETS = [0, 0.1, -0.1, 0.2, -0.2];

// Free space around a label, in points: minor places only fill empty areas.
const MARGIN_BY_KIND = { country: 5, city: 10, town: 19, village: 28 };
const HAMLET_POPULATION = 1500;
const HAMLET_MARGIN = 42;

// In order of preference.
const TOWN_SIDES = ['right', 'left', 'above', 'below'];

function getTownKind({ population, isCapital }) {
  if (
    population >= CITY_POPULATION ||
    (isCapital && population >= TOWN_POPULATION)
  ) {
    return 'city';
  }
  return population >= TOWN_POPULATION ? 'town' : 'village';
}

/** Prepares towns and countries for `placeLabels`, highest priority first. */
export function buildLabelCandidates(fonts, { towns, countries }) {
  const buildCandidate = (place, fields) => ({
    text: formatLabelText(fonts, place.name),
    position: projectToWorld([place.lon, place.lat]),
    ...fields,
  });
  const townCandidates = towns
    .filter(town => !town.isDistrict)
    .map(town =>
      buildCandidate(town, {
        kind: getTownKind(town),
        priority:
          town.population * (town.isCapital ? CAPITAL_PRIORITY_FACTOR : 1),
      }),
    );
  const countryCandidates = countries.map(country =>
    buildCandidate(country, {
      kind: 'country',
      priority: PRIORITY_ABOVE_COUNTRIES + country.worldArea,
      worldSide: Math.sqrt(country.worldArea),
    }),
  );
  return [...townCandidates, ...countryCandidates]
    .filter(({ text }) => text.length > 0 && text.length <= MAX_TEXT_LENGTH)
    .sort((a, b) => b.priority - a.priority);
}

function listPlacements(fonts, candidate, zoom) {
  const { text, kind, position } = candidate;
  if (kind !== 'country') {
    return candidate.priority >= (MIN_PRIORITY_BY_ZOOM[zoom] ?? 0)
      ? TOWN_SIDES.map(side => ({ text, kind, side, position }))
      : [];
  }
  const label = { text, kind, side: 'center' };
  const countrySide = candidate.worldSide * TILE_SIZE * 2 ** zoom;
  const { width } = layOutLabel(fonts, label, [0, 0]);
  if (
    zoom < MIN_COUNTRY_ZOOM ||
    zoom > MAX_COUNTRY_ZOOM ||
    countrySide < width * 0.65
  ) {
    return [];
  }
  return COUNTRY_OFFSETS.map(offset => ({
    ...label,
    position: [position[0], position[1] + offset * candidate.worldSide],
  }));
}

function getMargin({ kind, priority }) {
  return priority < HAMLET_POPULATION ? HAMLET_MARGIN : MARGIN_BY_KIND[kind];
}

function getLabelBox(fonts, label, worldSize) {
  const [x, y] = label.position.map(fraction => fraction * worldSize);
  const { left, top, right, bottom } = layOutLabel(fonts, label, [x, y]);
  const { dotRadius } = LABEL_STYLES[label.kind];
  return {
    minX: Math.min(left, x - dotRadius),
    minY: Math.min(top, y - dotRadius),
    maxX: Math.max(right, x + dotRadius),
    maxY: Math.max(bottom, y + dotRadius),
  };
}

/** Grows `box` by `margin` on each side. */
export function expandBox({ minX, minY, maxX, maxY }, margin) {
  return {
    minX: minX - margin,
    minY: minY - margin,
    maxX: maxX + margin,
    maxY: maxY + margin,
  };
}

/**
 * Chooses the labels of the whole world at one tile zoom, so that adjacent
 * tiles agree. Each label's `box` is in points from the world's corner.
 */
export function placeLabels(fonts, candidates, zoom, countCoastCells) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const occupiedBoxes = new RBush();
  const isFree = (box, margin) =>
    box.minX > 0 &&
    box.maxX < worldSize &&
    !occupiedBoxes.collides(expandBox(box, margin));

  const labels = [];
  for (const candidate of candidates) {
    const [best] = listPlacements(fonts, candidate, zoom)
      .map(label => ({ ...label, box: getLabelBox(fonts, label, worldSize) }))
      .filter(label => isFree(label.box, getMargin(candidate)))
      .map((label, rank) => ({
        label,
        cost: countCoastCells(label.box) + rank,
      }))
      .sort((a, b) => a.cost - b.cost);
    if (best) {
      occupiedBoxes.insert(best.label.box);
      labels.push(best.label);
    }
  }
  return labels;
}

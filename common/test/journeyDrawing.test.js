import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { colorsByScheme } from '../src/designTokens.js';
import { areOverlapping, isInside } from '../src/journey/boxes.js';
import { unwrapLongitude } from '../src/journey/distance.js';
import { fitRoute, SINGLE_PLACE_ZOOM } from '../src/journey/fitRoute.js';
import { buildLines } from '../src/journey/lines.js';
import { buildMapStyle } from '../src/journey/mapStyle.js';
import { layoutMarkers } from '../src/journey/markers.js';
import { projectToWorld } from '../src/journey/mercator.js';
import { buildDraftRoute, getJourneyDistanceKm } from '../src/journey/route.js';
import { getWorldSize } from '../src/journey/worldPoints.js';
import { LEG_MODES } from '../src/schemas/album.js';

const LISBON = { name: 'Lisbon', lat: 38.72, lon: -9.14 };
const SINTRA = { name: 'Sintra', lat: 38.8, lon: -9.38 };
const PORTO = { name: 'Porto', lat: 41.15, lon: -8.61 };
const MADRID = { name: 'Madrid', lat: 40.42, lon: -3.7 };
const TOKYO = { name: 'Tokyo', lat: 35.69, lon: 139.69 };
const LOS_ANGELES = { name: 'Los Angeles', lat: 34.05, lon: -118.24 };

const SIZE = { width: 390, height: 312 };
const VIEWPORT = { ...SIZE, x: SIZE.width / 2, y: SIZE.height / 2 };
const PROPERTY_OPTIONS = { seed: 4, numRuns: 150 };

const stopsArbitrary = fc.array(
  fc.record({
    name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }),
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  }),
  { minLength: 1, maxLength: 8 },
);

function createRoute(stops, mode = 'plane') {
  return buildDraftRoute({ stops, legModes: stops.slice(1).map(() => mode) });
}

function getTexts(markers, kind) {
  return markers
    .filter(marker => marker.kind === kind)
    .map(marker => marker.text ?? marker.mode)
    .sort();
}

function getScreenBoxes({ camera, markers }) {
  const worldSize = getWorldSize(camera.zoom);
  const [centerX, centerY] = projectToWorld(camera.center);
  return markers.map(({ coordinates: [lon, lat], offset, ...marker }) => {
    const [x, y] = projectToWorld([
      unwrapLongitude(lon, camera.center[0]),
      lat,
    ]);
    return {
      ...marker,
      x: VIEWPORT.x + (x - centerX) * worldSize + offset[0],
      y: VIEWPORT.y + (y - centerY) * worldSize + offset[1],
    };
  });
}

function getArcMidpoint({ points }) {
  return points[(points.length - 1) / 2];
}

describe('lines', () => {
  test('a short flight is visibly curved', () => {
    const [leg] = createRoute([LISBON, SINTRA]).legs;
    const [[fromX, fromY], [toX, toY]] = [leg.points[0], leg.points.at(-1)];
    const [x, y] = getArcMidpoint(leg);
    const sagitta = Math.hypot(x - (fromX + toX) / 2, y - (fromY + toY) / 2);
    assert.ok(sagitta > 0.1 * Math.hypot(toX - fromX, toY - fromY));
  });

  test('a return flight takes a different arc', () => {
    const { legs } = createRoute([LISBON, MADRID, LISBON]);
    const [outbound, inbound] = legs.map(getArcMidpoint);
    assert.ok(Math.abs(outbound[1] - inbound[1]) > 0.001);
  });

  test('Tokyo to Los Angeles splits at the antimeridian', () => {
    const [{ segments }] = buildLines(
      createRoute([TOKYO, LOS_ANGELES]),
      'light',
    );
    const endLongitudes = segments.map(segment =>
      [segment[0], segment.at(-1)].map(([lon]) => Math.round(lon)),
    );
    assert.deepEqual(endLongitudes, [
      [140, 180],
      [-180, -118],
    ]);
  });

  test('stored geometry continues from a stop beyond the antimeridian', () => {
    const { stops, legs } = createRoute([TOKYO, LOS_ANGELES, LISBON], 'boat');
    assert.ok(Math.abs(legs[1].points[0][0] - stops[1].point[0]) < 1e-9);
  });

  test('each mode has a distinct line', () => {
    const appearances = LEG_MODES.map(mode =>
      buildLines(createRoute([LISBON, PORTO], mode), 'light')
        .map(({ color, dashPattern }) => `${color} ${dashPattern}`)
        .join(),
    );
    assert.equal(new Set(appearances).size, LEG_MODES.length);
  });

  test('any journey has coordinates within the world', () => {
    const isValid = ([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) < 90;
    fc.assert(
      fc.property(stopsArbitrary, stops =>
        buildLines(createRoute(stops), 'dark')
          .flatMap(line => line.segments.flat())
          .every(isValid),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('the distance sums the legs', () => {
    const distanceKm = getJourneyDistanceKm({ stops: [LISBON, PORTO, LISBON] });
    assert.equal(Math.round(distanceKm), 548);
  });
});

describe('fitRoute', () => {
  test('centres Tokyo to Los Angeles on the Pacific', () => {
    const { camera } = fitRoute(createRoute([TOKYO, LOS_ANGELES]), SIZE);
    assert.equal(Math.round(camera.center[0]), -169);
  });

  test('shows the region around a single stop', () => {
    const { camera } = fitRoute(createRoute([LISBON]), SIZE);
    assert.equal(camera.zoom, SINGLE_PLACE_ZOOM);
  });

  test('enlarges no tile by more than 11%, whatever the height', () => {
    const route = createRoute([LISBON, PORTO], 'car');
    for (let height = 240; height < 480; height += 8) {
      const { zoom } = fitRoute(route, { ...SIZE, height }).camera;
      assert.ok(2 ** (zoom - Math.round(zoom)) < 1.11);
    }
  });

  test('keeps every marker in view', () => {
    const view = fitRoute(createRoute([LISBON, PORTO, MADRID]), SIZE);
    assert.ok(getScreenBoxes(view).every(box => isInside(box, VIEWPORT)));
  });

  test('names every stop where there is room', () => {
    const { markers } = fitRoute(createRoute([LISBON, PORTO, MADRID]), SIZE);
    assert.deepEqual(getTexts(markers, 'label'), ['Lisbon', 'Madrid', 'Porto']);
  });

  describe('with a long name', () => {
    const route = createRoute([{ ...LISBON, name: 'Saint-Rémy-de-Provence' }]);

    function getLabelWidth(size) {
      const { markers } = fitRoute(route, size);
      return markers.find(marker => marker.kind === 'label').width;
    }

    test('widens the label where there is room', () => {
      assert.ok(getLabelWidth(SIZE) > 200);
    });

    test('truncates the label in a narrow view', () => {
      assert.equal(getLabelWidth({ ...SIZE, width: 200 }), 156);
    });
  });

  test('keeps markers clear of an obstacle', () => {
    const obstacle = { x: 290, y: 280, width: 180, height: 40 };
    const view = fitRoute(createRoute([PORTO, LISBON], 'car'), {
      ...SIZE,
      obstacles: [obstacle],
    });
    assert.ok(!getScreenBoxes(view).some(box => areOverlapping(box, obstacle)));
  });

  test('never puts a label over another marker', () => {
    fc.assert(
      fc.property(stopsArbitrary, stops => {
        const boxes = getScreenBoxes(fitRoute(createRoute(stops), SIZE));
        return boxes
          .filter(box => box.kind === 'label')
          .every(label =>
            boxes.every(
              box => box === label || !areOverlapping(label, box, -1),
            ),
          );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('layoutMarkers', () => {
  function getPinTexts(stops, zoom) {
    return getTexts(layoutMarkers(createRoute(stops), { zoom }), 'pin');
  }

  test('a round trip ends at its first pin', () => {
    assert.deepEqual(getPinTexts([LISBON, PORTO, LISBON], 7), ['1', '2']);
  });

  test('a place visited twice shows both numbers', () => {
    const stops = [LISBON, PORTO, LISBON, MADRID];
    assert.deepEqual(getPinTexts(stops, 7), ['1·3', '2', '4']);
  });

  test('stops that coincide share a pin', () => {
    assert.deepEqual(getPinTexts([LISBON, SINTRA, TOKYO], 2), ['1–2', '3']);
  });

  test('a shared pin counts the names that its label omits', () => {
    const markers = layoutMarkers(createRoute([LISBON, SINTRA]), { zoom: 2 });
    assert.deepEqual(getTexts(markers, 'label'), ['Lisbon +1']);
  });

  test('stops that only overlap keep their own pins', () => {
    assert.deepEqual(getPinTexts([LISBON, SINTRA], 6), ['1', '2']);
  });

  test('a label takes the side away from the leg', () => {
    const route = createRoute([LISBON, { ...MADRID, lat: LISBON.lat }], 'car');
    const label = layoutMarkers(route, { zoom: 7 }).find(
      marker => marker.text === 'Lisbon',
    );
    assert.ok(label.offset[0] < 0);
  });

  test('only a leg with room gets a mode icon', () => {
    const route = createRoute([SINTRA, LISBON, MADRID], 'train');
    const markers = layoutMarkers(route, { zoom: 7 });
    assert.deepEqual(getTexts(markers, 'mode'), ['train']);
  });
});

describe('buildMapStyle', () => {
  const lines = buildLines(createRoute([LISBON, PORTO]), 'dark');

  test('refers to no URL but the tile template', () => {
    const urlTemplate = 'https://photos.example.test/{z}/{x}/{y}.png';
    const tiles = { urlTemplate, maxZoom: 12 };
    const json = JSON.stringify(
      buildMapStyle({ tiles, lines, scheme: 'dark' }),
    );
    assert.deepEqual(json.match(/\w+:\/\/[^"]+/g), [urlTemplate]);
  });

  test('draws the route on the water colour without tiles', () => {
    const { layers } = buildMapStyle({ lines, scheme: 'dark' });
    assert.deepEqual(
      layers.map(
        ({ paint }) => paint['background-color'] ?? paint['line-color'],
      ),
      [colorsByScheme.dark.mapWater, colorsByScheme.dark.text],
    );
  });
});

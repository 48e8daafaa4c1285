import { TILE_SIZE } from '../../common/src/journey/mercator.js';
import { LABEL_OVERHANG } from '../../server/src/geo/basemap/labelLayout.js';
import {
  getRecordZoom,
  RECORD_EXTENT,
} from '../../server/src/geo/basemap/packFormat.js';
import { BASEMAP_MAX_ZOOM } from '../../server/src/geo/tiles/tileSettings.js';
import { createCoastCounter } from './coastCells.js';
import {
  buildLabelCandidates,
  expandBox,
  placeLabels,
} from './labelPlacement.js';

function* listOverlappedRecords(box, recordSize) {
  const { minX, minY, maxX, maxY } = expandBox(box, LABEL_OVERHANG);
  for (let y = Math.floor(minY / recordSize); y * recordSize < maxY; y++) {
    for (let x = Math.floor(minX / recordSize); x * recordSize < maxX; x++) {
      yield { x, y };
    }
  }
}

/**
 * Returns a function from a record's `{ z, x, y }` to its labels, each
 * `{ text, kind, x, y, sideByZoom }`. A label is in every record it overlaps.
 */
export function createLabelLookup(fonts, places, getLayers) {
  const candidates = buildLabelCandidates(fonts, places);
  const labelsByRecord = new Map();

  const addLabel = (record, { text, kind, side, position }, zoom) => {
    const recordKey = `${record.z}/${record.x}/${record.y}`;
    const labels = labelsByRecord.get(recordKey) ?? new Map();
    labelsByRecord.set(recordKey, labels);

    const x = Math.round(
      (position[0] * 2 ** record.z - record.x) * RECORD_EXTENT,
    );
    const y = Math.round(
      (position[1] * 2 ** record.z - record.y) * RECORD_EXTENT,
    );
    const labelKey = `${text}/${kind}/${x}/${y}`;
    const label = labels.get(labelKey) ?? { text, kind, x, y, sideByZoom: {} };
    labels.set(labelKey, label);
    label.sideByZoom[zoom] = side;
  };

  for (let zoom = 0; zoom <= BASEMAP_MAX_ZOOM; zoom++) {
    const z = getRecordZoom(zoom);
    const recordSize = TILE_SIZE * 2 ** (zoom - z);
    const countCoastCells = createCoastCounter(getLayers, zoom);
    for (const label of placeLabels(fonts, candidates, zoom, countCoastCells)) {
      for (const { x, y } of listOverlappedRecords(label.box, recordSize)) {
        addLabel({ z, x, y }, label, zoom);
      }
    }
  }
  return ({ z, x, y }) => [
    ...(labelsByRecord.get(`${z}/${x}/${y}`)?.values() ?? []),
  ];
}

import { isCrossedByLine } from './boxes.js';

const LABEL_HEIGHT = 22;
const LABEL_PADDING = 8;

// A name is truncated to the second width when no side has room for the first.
const MAX_LABEL_WIDTHS = [296, 156];

// On the right, a label also covers the basemap's own name of the town.
const RIGHT_SIDE_QUALITY = 1;
const OTHER_SIDE_QUALITY = 0.7;
const CROSSED_QUALITY = 0.4;

// Upper bounds of the advance in Onest Bold 12 with a letter spacing of 1.2.
const CHARACTER_WIDTHS = [
  [/[I\s.,'’-]/u, 6],
  [/[MWÆŒЖМФШЩЫЮ\u2E80-\uFFFF]/u, 14],
  [/[EFJLPST\d]/u, 9.2],
  [/./u, 10.6],
];

function estimateLabelWidth(text) {
  const textWidth = [...text.toUpperCase()]
    .map(character =>
      CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character)),
    )
    .reduce((sum, [, width]) => sum + width, 0);
  return Math.ceil(textWidth) + 2 * LABEL_PADDING;
}

/** Lists the boxes that touch `pin`, in order of preference. */
function listCandidates(pin, width) {
  const besideX = (pin.width + width) / 2;
  const flushX = (width - pin.width) / 2;
  const stackedY = (pin.height + LABEL_HEIGHT) / 2;

  return [
    [besideX, 0, 'start'],
    [-besideX, 0, 'end'],
    [0, stackedY, 'center'],
    [0, -stackedY, 'center'],
    [flushX, stackedY, 'start'],
    [-flushX, stackedY, 'end'],
    [flushX, -stackedY, 'start'],
    [-flushX, -stackedY, 'end'],
  ].map(([deltaX, deltaY, alignment], index) => ({
    x: pin.x + deltaX,
    y: pin.y + deltaY,
    width,
    height: LABEL_HEIGHT,
    alignment,
    quality: index === 0 ? RIGHT_SIDE_QUALITY : OTHER_SIDE_QUALITY,
  }));
}

// A line may clip a corner of the label, as every leg does beside its pin.
function getTextBox(box) {
  return {
    ...box,
    width: box.width - 2 * LABEL_PADDING,
    height: box.height - LABEL_PADDING / 2,
  };
}

/**
 * Returns the box for the name of `pin`, on a side that hides none of `lines`
 * if there is one. Returns undefined when `isFree` rejects every side.
 */
export function findLabelBox(pin, { lines, isFree }) {
  const fullWidth = estimateLabelWidth(pin.name);
  const widths = new Set(
    MAX_LABEL_WIDTHS.map(maxWidth => Math.min(fullWidth, maxWidth)),
  );
  const freeBoxes = [...widths]
    .flatMap(width => listCandidates(pin, width))
    .filter(isFree);
  const clearBox = freeBoxes.find(
    box => !lines.some(line => isCrossedByLine(getTextBox(box), line)),
  );
  return (
    clearBox ?? (freeBoxes[0] && { ...freeBoxes[0], quality: CROSSED_QUALITY })
  );
}

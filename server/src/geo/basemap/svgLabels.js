import { TILE_SIZE } from '@homeroll/common/journey/mercator';
import {
  FONT_UNITS_PER_EM,
  LABEL_OVERHANG,
  LABEL_STYLES,
  layOutLabel,
} from './labelLayout.js';

const HALO_WIDTH = 3.2;

function isOnTile({ left, top, right, bottom }) {
  // The margin also covers the dot, which is outside the text's box.
  const margin = 2 * LABEL_OVERHANG;
  return (
    Math.min(right, bottom) > -margin &&
    Math.max(left, top) < TILE_SIZE + margin
  );
}

// Outlines use relative commands after their first point, so one path can hold
// a whole label. That renders several times faster than an element per glyph.
function formatOutline(font, { characters, offsets }, scale) {
  return characters
    .map(
      (character, index) =>
        `M${Math.round(offsets[index] / scale)} 0${font.glyphs[character].outline}`,
    )
    .join('');
}

function drawLabel(fonts, palette, label, layout) {
  const { weight, size, dotRadius } = LABEL_STYLES[label.kind];
  const scale = size / FONT_UNITS_PER_EM;
  const [x, y] = label.point;
  return `<g fill="${palette[label.kind]}">
    <circle cx="${x}" cy="${y}" r="${dotRadius}" stroke-width="${HALO_WIDTH / 2}"/>
    <path transform="translate(${layout.left} ${layout.bottom}) scale(${scale})"
      stroke-width="${HALO_WIDTH / scale}"
      d="${formatOutline(fonts[weight], layout, scale)}"/>
  </g>`;
}

/** Draws the `{ text, kind, side, point }` labels that overlap the tile. */
export function drawLabels(fonts, palette, labels) {
  const elements = labels
    .map(label => ({ label, layout: layOutLabel(fonts, label, label.point) }))
    .filter(({ layout }) => isOnTile(layout))
    .map(({ label, layout }) => drawLabel(fonts, palette, label, layout));
  return `<g stroke="${palette.land}" paint-order="stroke">${elements.join('')}</g>`;
}

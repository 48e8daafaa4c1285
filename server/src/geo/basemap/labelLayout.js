// tools/geodata resolves label collisions with this module, so rebuild
// server/geodata after a change. All lengths are in points.

export const FONT_UNITS_PER_EM = 1000;

/** How far accents and the halo can extend beyond a label's box. */
export const LABEL_OVERHANG = 6;

const CAP_HEIGHT_EM = 0.71;
const DOT_GAP = 2.5;

export const LABEL_STYLES = {
  country: { weight: 'regular', size: 9.5, letterSpacing: 1.6, dotRadius: 0 },
  city: { weight: 'bold', size: 10.5, letterSpacing: 0.7, dotRadius: 2.6 },
  town: { weight: 'regular', size: 9.25, letterSpacing: 0.55, dotRadius: 1.9 },
  village: {
    weight: 'regular',
    size: 8.5,
    letterSpacing: 0.45,
    dotRadius: 1.4,
  },
};

function measureGlyphs(text, font, { size, letterSpacing }) {
  const characters = [...text];
  const offsets = [];
  let advance = 0;
  for (const [index, character] of characters.entries()) {
    offsets.push(advance);
    const kerning = font.kerning[character + characters[index + 1]] ?? 0;
    const units = font.glyphs[character].advance + kerning;
    advance += (units * size) / FONT_UNITS_PER_EM + letterSpacing;
  }
  return { characters, offsets, width: advance - letterSpacing };
}

/**
 * Lays out a label on `side` of the point `[x, y]`. Returns its characters,
 * their offsets from `left`, and the box of its capitals.
 */
export function layOutLabel(fonts, { text, kind, side }, [x, y]) {
  const style = LABEL_STYLES[kind];
  const glyphs = measureGlyphs(text, fonts[style.weight], style);
  const { width } = glyphs;
  const height = style.size * CAP_HEIGHT_EM;
  const gap = style.dotRadius + DOT_GAP;
  const [left, top] = {
    center: [x - width / 2, y - height / 2],
    right: [x + gap, y - height / 2],
    left: [x - gap - width, y - height / 2],
    above: [x - width / 2, y - gap - height],
    below: [x - width / 2, y + gap],
  }[side];
  return { ...glyphs, left, top, right: left + width, bottom: top + height };
}

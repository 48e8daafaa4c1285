import { readFileSync } from 'node:fs';
import opentype from 'opentype.js';
import { FONT_UNITS_PER_EM } from '../../server/src/geo/basemap/labelLayout.js';
import { buildSearchKey } from '../../server/src/geo/searchKey.js';

const KERNED_CHARACTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

// Basic Latin to Latin Extended-B, and Latin Extended Additional.
const CODE_POINT_RANGES = [
  [0x20, 0x24f],
  [0x1e00, 0x1eff],
];

function listLabelCharacters(font) {
  return CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) =>
      String.fromCodePoint(first + index),
    ),
  ).filter(
    character =>
      character === character.toUpperCase() &&
      font.charToGlyphIndex(character) > 0,
  );
}

// Relative SVG commands let the server position a glyph with one `M`.
function formatRelativePath(commands) {
  let current = [0, 0];
  let subpathStart = current;
  return commands
    .map(({ type, x1, y1, x2, y2, x, y }) => {
      const coordinates = [x1, y1, x2, y2, x, y]
        .filter(value => value !== undefined)
        .map(Math.round);
      const deltas = coordinates.map(
        (value, index) => value - current[index % 2],
      );
      current = type === 'Z' ? subpathStart : coordinates.slice(-2);
      subpathStart = type === 'M' ? current : subpathStart;
      return type.toLowerCase() + deltas.join(' ');
    })
    .join('');
}

function extractFont(fileName) {
  const bytes = readFileSync(
    new URL(`../../assets/fonts/${fileName}`, import.meta.url),
  );
  const font = opentype.parse(new Uint8Array(bytes).buffer);
  const scale = FONT_UNITS_PER_EM / font.unitsPerEm;

  const glyphs = listLabelCharacters(font).map(character => {
    const glyph = font.charToGlyph(character);
    const outline = formatRelativePath(
      glyph.getPath(0, 0, FONT_UNITS_PER_EM).commands,
    );
    return [character, { advance: glyph.advanceWidth * scale, outline }];
  });
  const kerning = KERNED_CHARACTERS.flatMap(left =>
    KERNED_CHARACTERS.map(right => [
      left + right,
      font.getKerningValue(font.charToGlyph(left), font.charToGlyph(right)) *
        scale,
    ]),
  ).filter(([, units]) => units !== 0);

  return {
    glyphs: Object.fromEntries(glyphs),
    kerning: Object.fromEntries(kerning),
  };
}

/**
 * Extracts the outlines of the app's capitals. Drawing them as paths gives the
 * same tile on every host, whatever fonts and text engine it has.
 */
export function extractFonts() {
  return {
    regular: extractFont('Onest-Regular.ttf'),
    bold: extractFont('Onest-Bold.ttf'),
  };
}

/** Converts `name` to capitals, without the accents that the fonts lack. */
export function formatLabelText(fonts, name) {
  const hasGlyph = character => character in fonts.regular.glyphs;
  return [
    ...name
      .normalize()
      .toUpperCase()
      .replace(/[‘’ʻʼ`]/g, "'")
      .replace(/[–—]/g, '-'),
  ]
    .flatMap(character =>
      hasGlyph(character)
        ? [character]
        : [...buildSearchKey(character).toUpperCase()].filter(hasGlyph),
    )
    .join('')
    .trim();
}

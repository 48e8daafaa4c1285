import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

// At a title's size, 14 uppercase letters are wider than a 320 px viewport.
const LONG_WORD_PATTERN = /[^\s-]{14}/;
const MAX_SHORT_TEXT_LENGTH = 40;

const iconSetPath = createRequire(import.meta.url).resolve(
  '@iconify-json/lucide/icons.json',
);
const { icons } = JSON.parse(await readFile(iconSetPath, 'utf8'));

const eta = new Eta({
  views: fileURLToPath(new URL('..', import.meta.url)),
  autoEscape: true,
  cache: true,
});

function renderIcon(name) {
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">${icons[name].body}</svg>`;
}

/** Returns whether a title or name needs the smaller style of the class `long`. */
function isLongText(text) {
  return text.length > MAX_SHORT_TEXT_LENGTH || LONG_WORD_PATTERN.test(text);
}

/** `templatePath` is relative to server/src and has no extension. */
export function renderTemplate(templatePath, data) {
  return eta.render(templatePath, { ...data, isLongText, renderIcon });
}

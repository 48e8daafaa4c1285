import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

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

/** `templatePath` is relative to server/src and has no extension. */
export function renderTemplate(templatePath, data) {
  return eta.render(templatePath, { ...data, renderIcon });
}

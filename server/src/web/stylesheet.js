import { readFile } from 'node:fs/promises';

import {
  ANIMATION_DURATION_MS,
  borderWidths,
  colorsByScheme,
  MIN_TOUCH_TARGET_SIZE,
  spacing,
} from '@homeroll/common/designTokens';

const SOURCE_FILE_NAMES = ['base.css', 'controls.css', 'blocks.css'];

function formatCustomProperties(prefix, tokens, unit = '') {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const kebabCaseName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      return `--${prefix}-${kebabCaseName}: ${value}${unit};`;
    })
    .join(' ');
}

/** Returns the design tokens as custom properties, then the rules in styles/. */
export async function buildStylesheet() {
  const sources = await Promise.all(
    SOURCE_FILE_NAMES.map(fileName =>
      readFile(new URL(`styles/${fileName}`, import.meta.url), 'utf8'),
    ),
  );

  return `:root {
  ${formatCustomProperties('color', colorsByScheme.light)}
  ${formatCustomProperties('spacing', spacing, 'px')}
  ${formatCustomProperties('border-width', borderWidths, 'px')}
  --animation-duration: ${ANIMATION_DURATION_MS}ms;
  --touch-target-size: ${MIN_TOUCH_TARGET_SIZE}px;
}
@media (prefers-color-scheme: dark) {
  :root { ${formatCustomProperties('color', colorsByScheme.dark)} }
}
${sources.join('\n')}`;
}

import { registerAssets } from './assets.js';
import { buildStylesheet } from './stylesheet.js';

const FONT_DIRECTORY = new URL('../../../assets/fonts/', import.meta.url);

export default async function webRoutes(app) {
  registerAssets(app, 'web', {
    'styles.css': buildStylesheet,
    'icon.svg': new URL('public/icon.svg', import.meta.url),
    'passwordToggle.js': new URL('public/passwordToggle.js', import.meta.url),
    'Bitter-Black.ttf': new URL('Bitter-Black.ttf', FONT_DIRECTORY),
    'Onest-Bold.ttf': new URL('Onest-Bold.ttf', FONT_DIRECTORY),
    'Onest-Regular.ttf': new URL('Onest-Regular.ttf', FONT_DIRECTORY),
  });
}

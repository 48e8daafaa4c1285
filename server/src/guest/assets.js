import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { registerAssets } from '../web/assets.js';

const PUBLIC_DIRECTORY = new URL('public/', import.meta.url);

const require = createRequire(import.meta.url);

export function registerGuestAssets(app) {
  registerAssets(
    app,
    'guest',
    Object.fromEntries(
      readdirSync(PUBLIC_DIRECTORY).map(fileName => [
        fileName,
        new URL(fileName, PUBLIC_DIRECTORY),
      ]),
    ),
  );
  registerAssets(app, 'vendor', {
    'leaflet.css': require.resolve('leaflet/dist/leaflet.css'),
    'leaflet.js': require.resolve('leaflet/dist/leaflet.js'),
    'photoswipe.css': require.resolve('photoswipe/style.css'),
    // The package's exports omit the minified build.
    'photoswipe.js': new URL(
      'photoswipe.esm.min.js',
      import.meta.resolve('photoswipe'),
    ),
    'thumbhash.js': require.resolve('thumbhash'),
  });
}

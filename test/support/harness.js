import assert from 'node:assert/strict';
import { after } from 'node:test';
import { launchBrowser } from './browser.js';
import { startEnvironment } from './environment.js';
import { startPreviewServer } from './previewServer.js';

// The tests of one file share the browser and the preview server.
const browser = await launchBrowser();
const preview = await startPreviewServer();
after(() => Promise.all([browser.close(), preview.close()]));

/**
 * Starts a server with members and no albums for the test `t`. The test fails
 * if a page reports an error. `hasPathPrefix` puts the server behind a proxy.
 */
export async function startHarness(t, { hasSso, hasPathPrefix } = {}) {
  const { server, openApp, openPage, pageErrors, close } =
    await startEnvironment({
      browser,
      previewUrl: preview.url,
      variantName: 'phone',
      language: 'en-GB',
      library: 'empty',
      hasSso,
      hasPathPrefix,
    });
  t.after(async () => {
    const errorsBeforeClose = [...pageErrors];
    await close();
    assert.deepEqual(errorsBeforeClose, []);
  });
  return { server, openApp, openPage };
}

import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startWorker } from '../../server/src/jobs/worker.js';
import { startPrefixProxy } from '../../server/test/support/prefixProxy.js';
import { SHARE_PASSWORD } from '../../server/test/support/shareLinks.js';
import { createTestServer } from '../../server/test/support/testServer.js';
import { createProfile, launchBrowser } from './browser.js';
import { blockPhotos } from './guestPage.js';
import { VARIANTS } from './variants.js';

/**
 * Starts the server and the browser that the tests of one file share. The
 * server is behind a path prefix, the stricter of the two setups.
 */
export async function startGuestHarness() {
  const browser = await launchBrowser();
  const proxy = await startPrefixProxy();
  const server = await createTestServer({
    environment: { PUBLIC_URL: proxy.baseUrl },
  });
  proxy.setTarget(await server.listen());
  const worker = await startWorker(server.context);

  // A CSP violation is a console error, so it fails the test that caused it.
  const pageErrors = [];
  const profile = await createProfile(browser, {
    variant: { ...VARIANTS.small, deviceScaleFactor: 1 },
    language: 'en-GB',
    onError: error => pageErrors.push(error),
  });

  after(async () => {
    await browser.close();
    await worker.stop();
    await proxy.close();
    await server.close();
  });

  /** Opens `link` for the test `t`. `hasFiles` is false for photos that are only rows. */
  async function openLink(
    t,
    link,
    { context = profile, hasFiles = true } = {},
  ) {
    const page = await context.newPage();
    t.after(async () => {
      await page.close();
      assert.deepEqual(pageErrors.splice(0), []);
    });
    if (!hasFiles) {
      await blockPhotos(page);
    }
    await page.goto(link.url);
    return page;
  }

  /** Opens `link` with its password cookie, which saves two page loads. */
  async function openAlbum(t, link, options) {
    await profile.request.post(link.url, {
      form: { password: SHARE_PASSWORD },
      maxRedirects: 0,
    });
    return openLink(t, link, options);
  }

  return { browser, openAlbum, openLink, server };
}

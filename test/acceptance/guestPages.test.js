import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startWorker } from '../../server/src/jobs/worker.js';
import { startPrefixProxy } from '../../server/test/support/prefixProxy.js';
import {
  createTestShareLink,
  SHARE_PASSWORD,
} from '../../server/test/support/shareLinks.js';
import { createTestServer } from '../../server/test/support/testServer.js';
import { findAccessibilityViolations } from '../support/accessibility.js';
import { createProfile, launchBrowser } from '../support/browser.js';
import {
  createAlbumWithoutFiles,
  createJourneyAlbum,
  createMediaAlbum,
} from '../support/guestAlbums.js';
import {
  blockPhotos,
  getCells,
  getSlide,
  openViewer,
  submitGuestPassword,
} from '../support/guestPage.js';
import { VARIANTS } from '../support/variants.js';
import { waitUntil } from '../support/waitUntil.js';

const PAGE_SIZE = 120;
const LONG_ALBUM_SIZE = 2 * PAGE_SIZE + 1;
const SLIDE_DURATION_MS = 5000;

// Every test runs behind the path prefix, the stricter of the two setups.
const browser = await launchBrowser();
const proxy = await startPrefixProxy();
const server = await createTestServer({
  environment: { PUBLIC_URL: proxy.baseUrl },
});
proxy.setTarget(await server.listen());
const worker = await startWorker(server.context);
const { owner } = server;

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

const { album, firstPhoto, video, lastPhoto } = await createMediaAlbum(server);
const journeyAlbum = await createJourneyAlbum(server, firstPhoto);
const longAlbum = await createAlbumWithoutFiles(server, LONG_ALBUM_SIZE);
const albumLink = await createTestShareLink(owner, album.id);
const longAlbumLink = await createTestShareLink(owner, longAlbum.id);

async function openLink(t, link, context = profile) {
  const page = await context.newPage();
  t.after(async () => {
    await page.close();
    assert.deepEqual(pageErrors.splice(0), []);
  });
  if (link === longAlbumLink) {
    await blockPhotos(page);
  }
  await page.goto(link.url);
  return page;
}

/** Opens `link` with its password cookie, which spares two page loads. */
async function openAlbum(t, link = albumLink) {
  await profile.request.post(link.url, {
    form: { password: SHARE_PASSWORD },
    maxRedirects: 0,
  });
  return openLink(t, link);
}

/** Scrolls to the end of the first page, and waits for the second. */
async function scrollToPageEnd(page) {
  await page.getByRole('contentinfo').evaluate(end => end.scrollIntoView());
  await getCells(page).nth(PAGE_SIZE).waitFor();
}

async function startSlideshow(page) {
  await page.clock.install();
  await page.getByRole('button', { name: 'Slideshow' }).press('Enter');
  await getSlide(page, firstPhoto).waitFor();
}

test('draws the journey over tiles from below the link', async t => {
  const link = await createTestShareLink(owner, journeyAlbum.id);
  const page = await openAlbum(t, link);
  const map = page.getByRole('region', { name: 'Map: Lisbon, Porto' });

  const tileUrl = await map
    .locator('.leaflet-tile-loaded')
    .first()
    .evaluate(image => image.src);

  assert.ok(tileUrl.startsWith(`${link.url}/tiles/light/`));
  assert.ok(await map.getByText('Porto').isVisible());
});

test('moves through the viewer by keyboard and returns focus to the grid', async t => {
  const page = await openAlbum(t);
  await openViewer(page, getCells(page).last());

  await page.keyboard.press('ArrowLeft');
  await page.getByText('2 / 3').waitFor();
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  assert.match(await page.locator(':focus img').getAttribute('alt'), /^Video/);
});

test('closes the viewer on Back and stays in the album', async t => {
  const page = await openAlbum(t);
  await openViewer(page, getCells(page).first());

  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  assert.equal(await getCells(page).count(), 3);
});

test('plays a portrait video in portrait', async t => {
  await waitUntil(
    async () => (await owner.get(`/photos/${video.id}`)).json().isDisplayReady,
  );
  const page = await openAlbum(t);
  await openViewer(page, getCells(page).nth(1));

  await page.waitForFunction(() => document.querySelector('video').currentTime);

  const { width, height } = await page.locator('video').boundingBox();
  assert.ok(height > width);
});

test('loads a failed photo again on request', async t => {
  const page = await openAlbum(t);
  await page.route('**/display', route => route.abort());
  await openViewer(page, getCells(page).first());
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await retryButton.waitFor();
  await page.unroute('**/display');

  await retryButton.tap();

  const slide = page.locator(`img[src$="${firstPhoto.id}/display"]`);
  await slide.evaluate(image => image.decode());
  assert.equal(await retryButton.count(), 0);
});

test('shows the 410 page when a photo is opened after revocation', async t => {
  const link = await createTestShareLink(owner, album.id);
  const page = await openAlbum(t, link);
  await owner.delete(`/share-links/${link.id}`);

  await getCells(page).first().click();

  await page.getByRole('heading', { name: 'This link has ended' }).waitFor();
  assert.equal(await getCells(page).count(), 0);
});

test('skips the video in the slideshow', async t => {
  const page = await openAlbum(t);
  await startSlideshow(page);

  await page.clock.fastForward(SLIDE_DURATION_MS);
  await getSlide(page, lastPhoto).waitFor();

  assert.equal(await getSlide(page, video).count(), 0);
});

test('keeps the current slide until the next image has loaded', async t => {
  const page = await openAlbum(t);
  const heldRoutes = [];
  await page.route(`**/${lastPhoto.id}/display`, route =>
    heldRoutes.push(route),
  );
  await startSlideshow(page);

  await page.clock.fastForward(2 * SLIDE_DURATION_MS);
  assert.equal(await getSlide(page, lastPhoto).count(), 0);

  await waitUntil(() => heldRoutes.length > 0);
  await heldRoutes[0].continue();
  await getSlide(page, lastPhoto).waitFor();
});

test('pauses the slideshow on a tap', async t => {
  const page = await openAlbum(t);
  await startSlideshow(page);

  await getSlide(page, firstPhoto).tap();
  await page.clock.fastForward(2 * SLIDE_DURATION_MS);

  assert.ok(await page.getByText('Paused').isVisible());
  assert.equal(await getSlide(page, lastPhoto).count(), 0);
});

test('appends the next page when the grid is scrolled to its end', async t => {
  const page = await openAlbum(t, longAlbumLink);

  await scrollToPageEnd(page);

  assert.equal(await page.getByRole('heading', { name: 'Undated' }).count(), 1);
});

test('keeps the scroll position when it appends a page', async t => {
  const page = await openAlbum(t, longAlbumLink);
  // With no cell in view, the browser would anchor the viewport to the footer.
  const height = 150;
  await page.setViewportSize({ width: 320, height });

  await scrollToPageEnd(page);

  const { y } = await getCells(page).nth(PAGE_SIZE).boundingBox();
  assert.ok(y > -height, `The viewport has skipped to y ${-y} of the new page`);
});

test('keeps appending pages while the end of the grid stays in view', async t => {
  const page = await openAlbum(t, longAlbumLink);

  await page.setViewportSize({ width: 320, height: 10_000 });
  await page.locator('[data-pager]').waitFor({ state: 'hidden' });

  assert.equal(await getCells(page).count(), LONG_ALBUM_SIZE);
});

test('continues into the next page in the viewer', async t => {
  const page = await openAlbum(t, longAlbumLink);
  await scrollToPageEnd(page);
  const heldRoutes = [];
  await page.route(/cursor=/, route => heldRoutes.push(route));
  await openViewer(page, getCells(page).last());
  await heldRoutes[0].continue();

  await page.getByRole('button', { name: 'Next' }).click();

  await page.getByText(`${LONG_ALBUM_SIZE} / ${LONG_ALBUM_SIZE}`).waitFor();
  assert.ok(await page.getByLabel('Next').isDisabled());
});

test('pages through the photos without JavaScript', async t => {
  const context = await browser.newContext({ javaScriptEnabled: false });
  const page = await openLink(t, longAlbumLink, context);
  await submitGuestPassword(page, SHARE_PASSWORD);

  for (let pageIndex = 1; pageIndex <= 2; pageIndex += 1) {
    await Promise.all([
      page.waitForEvent('load'),
      page.getByRole('link', { name: 'Show more photos' }).click(),
    ]);
  }
  await page.getByRole('link', { name: 'Back to the start' }).waitFor();

  assert.equal(await getCells(page).count(), 1);
});

test('has no accessibility violation in any view', async t => {
  const link = await createTestShareLink(owner, journeyAlbum.id);
  const page = await openLink(t, link);
  const violations = [];

  for (const showView of [
    () => submitGuestPassword(page, 'anchovies'),
    () => submitGuestPassword(page, SHARE_PASSWORD),
    () => page.getByRole('button', { name: 'Open the map' }).click(),
    () => page.goBack().then(() => openViewer(page, getCells(page).first())),
    () => page.goBack().then(() => page.getByText('Slideshow').click()),
    () => owner.delete(`/share-links/${link.id}`).then(() => page.reload()),
  ]) {
    await showView();
    violations.push(...(await findAccessibilityViolations(page)));
  }

  assert.deepEqual(violations, []);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestAlbum } from '../../server/test/support/fixtures.js';
import { createJpeg } from '../../server/test/support/mediaFixtures.js';
import {
  createTestShareLink,
  SHARE_PASSWORD,
} from '../../server/test/support/shareLinks.js';
import { uploadPhoto } from '../../server/test/support/uploadClient.js';
import { findAccessibilityViolations } from '../support/accessibility.js';
import {
  createAlbumWithoutFiles,
  createJourneyAlbum,
} from '../support/guestAlbums.js';
import { startGuestHarness } from '../support/guestHarness.js';
import {
  getCells,
  openViewer,
  submitGuestPassword,
} from '../support/guestPage.js';

const PAGE_SIZE = 120;
const LONG_ALBUM_SIZE = 2 * PAGE_SIZE + 1;

const { browser, openAlbum, openLink, server } = await startGuestHarness();
const { owner } = server;

const photo = await uploadPhoto(server, owner, {
  albumId: (await createTestAlbum(owner)).id,
  content: await createJpeg(),
});
const journeyAlbum = await createJourneyAlbum(server, photo);
const longAlbum = await createAlbumWithoutFiles(server, LONG_ALBUM_SIZE);
const longAlbumLink = await createTestShareLink(owner, longAlbum.id);

function openLongAlbum(t) {
  return openAlbum(t, longAlbumLink, { hasFiles: false });
}

/** Scrolls to the end of the first page, and waits for the second. */
async function scrollToPageEnd(page) {
  await page.getByRole('contentinfo').evaluate(end => end.scrollIntoView());
  await getCells(page).nth(PAGE_SIZE).waitFor();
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

test('returns the focus from the full-screen map to its button', async t => {
  const link = await createTestShareLink(owner, journeyAlbum.id);
  const page = await openAlbum(t, link);
  await page.locator('[data-map-canvas]').tap();

  await page.getByRole('dialog', { name: 'Map' }).press('Escape');

  assert.equal(
    await page.locator(':focus').getAttribute('aria-label'),
    'Open the map full screen',
  );
});

test('appends the next page when the grid is scrolled to its end', async t => {
  const page = await openLongAlbum(t);

  await scrollToPageEnd(page);

  assert.equal(await page.getByRole('heading', { name: 'Undated' }).count(), 1);
});

test('keeps the scroll position when it appends a page', async t => {
  const page = await openLongAlbum(t);
  // With no cell in view, the browser would anchor the viewport to the footer.
  const height = 150;
  await page.setViewportSize({ width: 320, height });

  await scrollToPageEnd(page);

  const { y } = await getCells(page).nth(PAGE_SIZE).boundingBox();
  assert.ok(y > -height, `The viewport has skipped to y ${-y} of the new page`);
});

test('keeps appending pages while the end of the grid stays in view', async t => {
  const page = await openLongAlbum(t);

  await page.setViewportSize({ width: 320, height: 10_000 });
  await page.locator('[data-pager]').waitFor({ state: 'hidden' });

  assert.equal(await getCells(page).count(), LONG_ALBUM_SIZE);
});

test('continues into the next page in the viewer', async t => {
  const page = await openLongAlbum(t);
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
  const page = await openLink(t, longAlbumLink, { context, hasFiles: false });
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

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startWorker } from '../../server/src/jobs/worker.js';
import {
  createTestAlbum,
  insertTestPhoto,
} from '../../server/test/support/fixtures.js';
import {
  createJpeg,
  createVideo,
} from '../../server/test/support/mediaFixtures.js';
import { startPrefixProxy } from '../../server/test/support/prefixProxy.js';
import {
  createTestShareLink,
  SHARE_PASSWORD,
} from '../../server/test/support/shareLinks.js';
import { createTestServer } from '../../server/test/support/testServer.js';
import { uploadPhoto } from '../../server/test/support/uploadClient.js';
import { findAccessibilityViolations } from '../support/accessibility.js';
import { createProfile, launchBrowser } from '../support/browser.js';
import { submitGuestPassword } from '../support/guestPage.js';
import { VARIANTS } from '../support/variants.js';
import { waitUntil } from '../support/waitUntil.js';

const PAGE_SIZE = 120;
const SLIDE_DURATION_MS = 5000;

// Every test runs behind the path prefix, the stricter of the two setups.
const browser = await launchBrowser();
const proxy = await startPrefixProxy();
const server = await createTestServer({
  environment: { PUBLIC_URL: proxy.baseUrl },
});
proxy.setTarget(await server.listen());
const worker = await startWorker(server.context);
const { db, owner } = server;

// A CSP violation is a console error, so it fails the test that caused it.
const pageErrors = [];
const profile = await createProfile(browser, {
  variant: VARIANTS.small,
  language: 'en-GB',
  onError: error => pageErrors.push(error),
});

after(async () => {
  await browser.close();
  await worker.stop();
  await proxy.close();
  await server.close();
});

const album = await createTestAlbum(owner, {
  journey: {
    stops: [
      { name: 'Lisbon', lat: 38.72, lon: -9.14 },
      { name: 'Porto', lat: 41.15, lon: -8.61 },
    ],
    legModes: ['car'],
  },
});
const [firstPhoto, video, lastPhoto] = await Promise.all(
  [
    createJpeg({ takenAt: '2023:08:08 10:00:00' }),
    createVideo({ creationTime: '2023-08-09T10:00:00Z', isRotated: true }),
    createJpeg({ takenAt: '2023:08:10 10:00:00' }),
  ].map(async content =>
    uploadPhoto(server, owner, { albumId: album.id, content: await content }),
  ),
);

const longAlbum = await createTestAlbum(owner);
for (let index = 0; index <= PAGE_SIZE; index += 1) {
  await insertTestPhoto(db, owner, { albumId: longAlbum.id });
}

async function openLink(t, { albumId = album.id, context = profile } = {}) {
  const link = await createTestShareLink(owner, albumId);
  const page = await context.newPage();
  t.after(async () => {
    await page.close();
    assert.deepEqual(pageErrors.splice(0), []);
  });
  if (albumId === longAlbum.id) {
    // These rows have no files.
    await page.route('**/s/*/photos/**', route => route.abort());
  }
  await page.goto(link.url);
  return { link, page };
}

async function openAlbum(t, options) {
  const { link, page } = await openLink(t, options);
  await submitGuestPassword(page, SHARE_PASSWORD);
  return { link, page };
}

async function openViewer(page, cell) {
  await cell.press('Enter');
  // PhotoSwipe adds the adjacent slides when its opening animation has ended.
  await page.locator('.pswp__item:visible').nth(2).waitFor();
}

function getCells(page) {
  return page.getByRole('link', { name: /^(Photo|Video),/ });
}

function getSlide(page, photo) {
  return page.getByRole('dialog').locator(`img[src*="${photo.id}"]`);
}

async function startSlideshow(page) {
  await page.clock.install();
  await page.getByRole('button', { name: 'Slideshow' }).press('Enter');
  await getSlide(page, firstPhoto).waitFor();
}

test('draws the journey over tiles from below the link', async t => {
  const { link, page } = await openAlbum(t);
  const map = page.getByRole('region', { name: 'Map: Lisbon, Porto' });

  const tileUrl = await map
    .locator('.leaflet-tile-loaded')
    .first()
    .evaluate(image => image.src);

  assert.ok(tileUrl.startsWith(`${link.url}/tiles/light/`));
  assert.ok(await map.getByText('Porto').isVisible());
});

test('moves through the viewer by keyboard and returns focus to the grid', async t => {
  const { page } = await openAlbum(t);
  await openViewer(page, getCells(page).last());

  await page.keyboard.press('ArrowLeft');
  await page.getByText('2 / 3').waitFor();
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  assert.match(await page.locator(':focus img').getAttribute('alt'), /^Video/);
});

test('closes the viewer on Back and stays in the album', async t => {
  const { page } = await openAlbum(t);
  await openViewer(page, getCells(page).first());

  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  assert.equal(await getCells(page).count(), 3);
});

test('plays a portrait video in portrait', async t => {
  await waitUntil(
    async () => (await owner.get(`/photos/${video.id}`)).json().isDisplayReady,
  );
  const { page } = await openAlbum(t);
  await openViewer(page, getCells(page).nth(1));

  await page.waitForFunction(() => document.querySelector('video').currentTime);

  const { width, height } = await page.locator('video').boundingBox();
  assert.ok(height > width);
});

test('shows the 410 page when a photo is opened after revocation', async t => {
  const { link, page } = await openAlbum(t);
  await page.locator('[data-loading=false]').waitFor();
  await owner.delete(`/share-links/${link.id}`);

  await getCells(page).first().click();

  await page.getByRole('heading', { name: 'This link has ended' }).waitFor();
  assert.equal(await getCells(page).count(), 0);
});

test('skips the video in the slideshow', async t => {
  const { page } = await openAlbum(t);
  await startSlideshow(page);

  await page.clock.fastForward(SLIDE_DURATION_MS);
  await getSlide(page, lastPhoto).waitFor();

  assert.equal(await getSlide(page, video).count(), 0);
});

test('keeps the current slide until the next image has loaded', async t => {
  const { page } = await openAlbum(t);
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
  const { page } = await openAlbum(t);
  await startSlideshow(page);

  await getSlide(page, firstPhoto).tap();
  await page.clock.fastForward(2 * SLIDE_DURATION_MS);

  assert.ok(await page.getByText('Paused').isVisible());
  assert.equal(await getSlide(page, lastPhoto).count(), 0);
});

test('appends the next page when the grid is scrolled to its end', async t => {
  const { page } = await openAlbum(t, { albumId: longAlbum.id });

  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
  await getCells(page).nth(PAGE_SIZE).waitFor();

  assert.equal(await page.getByRole('heading', { name: 'Undated' }).count(), 1);
});

test('continues into the next page in the viewer', async t => {
  const { page } = await openAlbum(t, { albumId: longAlbum.id });
  const heldRoutes = [];
  await page.route(/cursor=/, route => heldRoutes.push(route));
  await openViewer(page, getCells(page).last());
  await heldRoutes[0].continue();

  await page.getByRole('button', { name: 'Next' }).click();

  await page.getByText(`${PAGE_SIZE + 1} / ${PAGE_SIZE + 1}`).waitFor();
  assert.ok(await page.getByLabel('Next').isDisabled());
});

test('pages through the photos without JavaScript', async t => {
  const context = await browser.newContext({ javaScriptEnabled: false });
  const { page } = await openAlbum(t, { albumId: longAlbum.id, context });

  await page.getByRole('link', { name: 'Show more photos' }).click();
  await page.getByRole('link', { name: 'Back to the start' }).waitFor();

  assert.equal(await getCells(page).count(), 1);
});

test('has no accessibility violation in any view', async t => {
  const { link, page } = await openLink(t);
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

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestShareLink } from '../../server/test/support/shareLinks.js';
import { createMediaAlbum } from '../support/guestAlbums.js';
import { startGuestHarness } from '../support/guestHarness.js';
import { getCells, getSlide, openViewer } from '../support/guestPage.js';
import { waitUntil } from '../support/waitUntil.js';

const SLIDE_DURATION_MS = 5000;

const { openAlbum, server } = await startGuestHarness();
const { owner } = server;

const { album, firstPhoto, video, lastPhoto } = await createMediaAlbum(server);
const albumLink = await createTestShareLink(owner, album.id);
await waitUntil(
  async () => (await owner.get(`/photos/${video.id}`)).json().isDisplayReady,
);

async function startSlideshow(page) {
  await page.clock.install();
  await page.getByRole('button', { name: 'Slideshow' }).press('Enter');
  await getSlide(page, firstPhoto).waitFor();
}

/** Presses Tab `pressCount` times, and returns the label of each focused element. */
async function listFocusOrder(page, pressCount) {
  const labels = [];
  for (let index = 0; index < pressCount; index += 1) {
    await page.keyboard.press('Tab');
    labels.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  return labels;
}

test('moves through the viewer by keyboard and returns focus to the grid', async t => {
  const page = await openAlbum(t, albumLink);
  await openViewer(page, getCells(page).last());

  await page.keyboard.press('ArrowLeft');
  await page.getByText('2 / 3').waitFor();
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  assert.match(await page.locator(':focus img').getAttribute('alt'), /^Video/);
});

test('wraps the focus in the viewer, past the video on the next slide', async t => {
  const page = await openAlbum(t, albumLink);
  await openViewer(page, getCells(page).first());

  const focusOrder = await listFocusOrder(page, 4);

  assert.deepEqual(focusOrder, ['Close', 'Zoom', 'Next', 'Close']);
});

test('keeps the focus in the viewer when Next reaches the last photo', async t => {
  const page = await openAlbum(t, albumLink);
  await openViewer(page, getCells(page).nth(1));

  await page.getByRole('button', { name: 'Next' }).press('Enter');

  assert.equal(await page.locator(':focus').getAttribute('role'), 'dialog');
});

test('keeps the focus in the viewer when a video hides the Zoom button', async t => {
  const page = await openAlbum(t, albumLink);
  await openViewer(page, getCells(page).first());

  await page.getByRole('button', { name: 'Zoom' }).press('ArrowRight');

  assert.equal(await page.locator(':focus').getAttribute('role'), 'dialog');
});

test('stays on a focused video when an arrow key is pressed', async t => {
  const page = await openAlbum(t, albumLink);
  await openViewer(page, getCells(page).nth(1));

  await page.locator('video').press('ArrowRight');

  assert.ok(await page.getByText('2 / 3').isVisible());
});

test('closes the viewer on Back and stays in the album', async t => {
  const page = await openAlbum(t, albumLink);
  await openViewer(page, getCells(page).first());

  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  assert.equal(await getCells(page).count(), 3);
});

test('plays a portrait video in portrait', async t => {
  const page = await openAlbum(t, albumLink);
  await openViewer(page, getCells(page).nth(1));

  await page.waitForFunction(() => document.querySelector('video').currentTime);

  const { width, height } = await page.locator('video').boundingBox();
  assert.ok(height > width);
});

test('loads a failed photo again on request', async t => {
  const page = await openAlbum(t, albumLink);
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
  const page = await openAlbum(t, albumLink);
  await startSlideshow(page);

  await page.clock.fastForward(SLIDE_DURATION_MS);
  await getSlide(page, lastPhoto).waitFor();

  assert.equal(await getSlide(page, video).count(), 0);
});

test('keeps the current slide until the next image has loaded', async t => {
  const page = await openAlbum(t, albumLink);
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
  const page = await openAlbum(t, albumLink);
  await startSlideshow(page);

  await getSlide(page, firstPhoto).tap();
  await page.clock.fastForward(2 * SLIDE_DURATION_MS);

  assert.ok(await page.getByText('Paused').isVisible());
  assert.equal(await getSlide(page, lastPhoto).count(), 0);
});

test('wraps the focus in the slideshow', async t => {
  const page = await openAlbum(t, albumLink);
  await startSlideshow(page);

  assert.deepEqual(await listFocusOrder(page, 2), ['Close', 'Pause']);
});

test('returns the focus to the Slideshow button', async t => {
  const page = await openAlbum(t, albumLink);
  await startSlideshow(page);

  await page.keyboard.press('Escape');

  assert.equal(await page.locator(':focus').textContent(), 'Slideshow');
});

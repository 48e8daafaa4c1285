import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createJpeg,
  createVideo,
} from '../../server/test/support/mediaFixtures.js';
import { addFiles, ALBUM_TITLE, createAlbum } from '../support/albums.js';
import {
  closeViewer,
  openViewer,
  waitUntilViewerClosed,
} from '../support/appActions.js';
import { startHarness } from '../support/harness.js';
import { waitUntilVideoPlays } from '../support/mediaElements.js';
import { waitUntil } from '../support/waitUntil.js';

const CENTER = { x: 195, y: 422 };
const SWIPE_LEFT = { from: { x: 380, y: 422 }, to: { x: 10, y: 422 } };
const SWIPE_UP = { from: CENTER, to: { x: 195, y: 120 } };
const PINCH_TO_LIMIT = { center: CENTER, startDistance: 20, endDistance: 360 };

const FIRST_PHOTO_NAME = /8 Aug 2023/;
const SECOND_PHOTO_NAME = /9 Aug 2023/;
const VIDEO_NAME = /^Video, /;
const VIDEO_ASPECT_RATIO = 72 / 128;

function createPhoto(day, model, size) {
  const takenAt = `2023:08:${day} 20:41:00`;
  return createJpeg({ takenAt, make: 'Google', model, ...size });
}

// A phone stores portrait video as landscape frames with a rotation.
function createPortraitVideo() {
  const creationTime = '2023-08-10T12:00:00Z';
  return createVideo({ width: 128, height: 72, isRotated: true, creationTime });
}

async function openAlbumOf(t, contents) {
  const { server, openApp } = await startHarness(t);
  await addFiles(server, await createAlbum(server), contents);
  const app = await openApp({ username: 'mum' });
  await app.openAlbum(ALBUM_TITLE);
  return app;
}

function waitForBox(locator, isExpected) {
  return waitUntil(async () => isExpected(await locator.boundingBox()));
}

function waitUntilFitted(image) {
  const { width: expectedWidth } = image.page().viewportSize();
  return waitForBox(
    image,
    ({ x, width }) => Math.abs(x) < 1 && Math.abs(width - expectedWidth) < 1,
  );
}

test('check 5: a pinch zooms, a swipe shows the next photo, and the info sheet shows its date and camera', async t => {
  const app = await openAlbumOf(t, [
    createPhoto('08', 'Pixel 6'),
    createPhoto('09', 'Pixel 7'),
  ]);
  const { page, gestures } = app;
  const firstPhoto = page.getByRole('img', { name: FIRST_PHOTO_NAME });
  await openViewer(app, FIRST_PHOTO_NAME);
  const { width: fittedWidth } = await firstPhoto.boundingBox();

  await gestures.pinch({
    center: CENTER,
    startDistance: 120,
    endDistance: 220,
  });
  await waitForBox(firstPhoto, ({ width }) => width > fittedWidth * 1.3);
  await app.waitUntilIdle();

  await gestures.swipe(SWIPE_LEFT);
  await waitUntilFitted(page.getByRole('img', { name: SECOND_PHOTO_NAME }));
  await app.waitUntilIdle();

  await gestures.swipe(SWIPE_UP);
  await page.getByRole('heading', { name: /9 August 2023/ }).waitFor();
  assert.ok(await page.getByText('Google Pixel 7').isVisible());
});

test('check 11: a portrait phone video plays in portrait, not stretched', async t => {
  const app = await openAlbumOf(t, [createPortraitVideo()]);
  const video = app.page.locator('video');

  await openViewer(app, VIDEO_NAME);
  await waitUntilVideoPlays(app.page);

  const frameRatio = await video.evaluate(
    element => element.videoWidth / element.videoHeight,
  );
  const { width, height } = await video.boundingBox();
  assert.equal(frameRatio, VIDEO_ASPECT_RATIO);
  assert.ok(Math.abs(width / height - VIDEO_ASPECT_RATIO) < 0.01);
});

// Starting a server and the app costs more than all the gestures, so the
// subtests share one album. Each opens the Viewer anew.
test('Viewer gestures', async t => {
  const app = await openAlbumOf(t, [
    // Larger than its display rendition.
    createPhoto('08', 'Pixel 6', { width: 2000, height: 1500 }),
    createPhoto('09', 'Pixel 7'),
    createPortraitVideo(),
  ]);
  const { page, gestures, requestedUrls, waitUntilIdle } = app;
  const photo = page.getByRole('img', { name: SECOND_PHOTO_NAME });
  const details = page.getByRole('heading', { name: /9 August 2023/ });
  const counter = page.getByRole('slider');
  const video = page.locator('video');
  const viewport = page.viewportSize();

  /** Runs `callback` as a subtest, in a Viewer that opens on `itemName`. */
  function testInViewer(title, itemName, callback) {
    return t.test(title, async subtest => {
      await openViewer(app, itemName);
      subtest.after(() => closeViewer(page));
      await callback();
    });
  }

  await testInViewer(
    'a swipe down closes the info sheet, not the Viewer',
    SECOND_PHOTO_NAME,
    async () => {
      await gestures.swipe(SWIPE_UP);
      await details.waitFor();
      await waitUntilIdle();

      await gestures.swipe({ from: { x: 195, y: 150 }, to: CENTER });

      await details.waitFor({ state: 'detached' });
      assert.ok(await photo.isVisible());
    },
  );

  await testInViewer(
    'a tap on the photo closes an info sheet that its handle opened',
    SECOND_PHOTO_NAME,
    async () => {
      await gestures.swipe({ from: { x: 195, y: 780 }, to: CENTER });
      await details.waitFor();
      await waitUntilIdle();

      await page.touchscreen.tap(CENTER.x, 250);

      await details.waitFor({ state: 'detached' });
    },
  );

  await testInViewer(
    'a rotation keeps the current photo',
    SECOND_PHOTO_NAME,
    async () => {
      await page.setViewportSize({ width: 844, height: 390 });
      await waitForBox(photo, ({ x }) => Math.round(x) === 162);

      await page.setViewportSize(viewport);
      await waitUntilFitted(photo);
    },
  );

  await testInViewer(
    'a tap toggles the controls',
    SECOND_PHOTO_NAME,
    async () => {
      await page.touchscreen.tap(CENTER.x, CENTER.y);
      await counter.waitFor({ state: 'hidden' });

      await page.touchscreen.tap(CENTER.x, CENTER.y);
      await counter.waitFor();
    },
  );

  await testInViewer(
    'a double tap undoes a pinch, which stops at five times the size',
    SECOND_PHOTO_NAME,
    async () => {
      await gestures.pinch(PINCH_TO_LIMIT);
      await waitUntilIdle();
      const { width } = await photo.boundingBox();
      assert.equal(Math.round(width), viewport.width * 5);

      await gestures.doubleTap(CENTER);

      await waitUntilFitted(photo);
    },
  );

  await testInViewer(
    'opening the info sheet undoes the zoom',
    SECOND_PHOTO_NAME,
    async () => {
      await gestures.pinch(PINCH_TO_LIMIT);
      await waitUntilIdle();

      await page.getByRole('button', { name: 'Details' }).tap();

      await waitForBox(photo, ({ width }) => width < viewport.width + 1);
    },
  );

  await testInViewer(
    'the original loads only once the photo is zoomed',
    FIRST_PHOTO_NAME,
    async () => {
      const hasRequestedOriginal = () =>
        requestedUrls.some(url => url.endsWith('/original'));
      assert.equal(hasRequestedOriginal(), false);

      await gestures.pinch(PINCH_TO_LIMIT);

      await waitUntil(hasRequestedOriginal);
    },
  );

  await testInViewer(
    'a swipe to a video starts it',
    SECOND_PHOTO_NAME,
    async () => {
      await gestures.swipe(SWIPE_LEFT);

      await page.getByText('3 / 3').waitFor();
      await waitUntilVideoPlays(page);
    },
  );

  await testInViewer(
    'a swipe leaves a video, except on its seek bar',
    VIDEO_NAME,
    async () => {
      const swipeRightAt = y =>
        gestures.swipe({ from: { x: 40, y }, to: { x: 340, y } });
      await waitUntilVideoPlays(page);
      const box = await video.boundingBox();

      await swipeRightAt(box.y + box.height - 20);
      await waitUntilIdle();
      assert.ok(await video.isVisible());

      await swipeRightAt(300);
      await video.waitFor({ state: 'detached' });
      await waitUntilIdle();
    },
  );

  await t.test('a swipe down closes the Viewer', async () => {
    await openViewer(app, SECOND_PHOTO_NAME);

    await gestures.swipe({ from: CENTER, to: { x: 195, y: 720 } });

    await waitUntilViewerClosed(page);
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createJpeg,
  createVideo,
} from '../../server/test/support/mediaFixtures.js';
import { startHarness } from '../support/harness.js';
import { waitUntil } from '../support/waitUntil.js';

const CENTER = { x: 195, y: 422 };
const SWIPE_LEFT = { from: { x: 380, y: 422 }, to: { x: 10, y: 422 } };

function createPhoto(day, model, size) {
  const takenAt = `2023:08:${day} 20:41:00`;
  return createJpeg({ takenAt, make: 'Google', model, ...size });
}

/** Opens the first of `contents`, the files of a new album, in the Viewer. */
async function openViewer(t, contents) {
  const { server, openApp } = await startHarness(t);
  const title = 'Coast 2023';
  const album = await server.callApi('mum', 'POST', '/albums', { title });
  for (const content of await Promise.all(contents)) {
    await server.addFile({
      username: 'mum',
      albumId: album.id,
      content,
      fileName: 'file',
    });
  }
  const app = await openApp({ username: 'mum' });
  await app.openAlbum(title);
  await app.page.getByTestId('photo-cell').first().tap();
  await app.page.getByRole('slider').waitFor();
  await app.waitUntilIdle();
  return app;
}

function waitForBox(locator, isExpected) {
  return waitUntil(async () => isExpected(await locator.boundingBox()));
}

function waitUntilFitted(page, name) {
  const { width: expectedWidth } = page.viewportSize();
  return waitForBox(
    page.getByRole('img', { name }),
    ({ x, width }) => Math.abs(x) < 1 && Math.abs(width - expectedWidth) < 1,
  );
}

// Starting a server and the app costs more than all the gestures, so the
// subtests share one Viewer, and each continues where the last one ended.
test('Viewer', async t => {
  const { page, gestures, requestedUrls, waitUntilIdle } = await openViewer(t, [
    createPhoto('08', 'Pixel 6'),
    // Larger than its display rendition.
    createPhoto('09', 'Pixel 7', { width: 2000, height: 1500 }),
    // A phone stores portrait video as landscape frames with a rotation.
    createVideo({ width: 128, height: 72, isRotated: true }),
    createJpeg(),
  ]);
  const firstPhoto = page.getByRole('img', { name: /8 Aug 2023/ });
  const secondPhoto = page.getByRole('img', { name: /9 Aug 2023/ });
  const details = page.getByRole('heading', { name: /9 August 2023/ });
  const video = page.locator('video');
  const viewport = page.viewportSize();
  const hasRequestedOriginal = () =>
    requestedUrls.some(url => url.endsWith('/original'));

  await t.test(
    'check 5: a pinch zooms, a swipe shows the next photo, and the info sheet shows its date and camera',
    async () => {
      const { width: fittedWidth } = await firstPhoto.boundingBox();

      await gestures.pinch({
        center: CENTER,
        startDistance: 120,
        endDistance: 220,
      });
      await waitForBox(firstPhoto, ({ width }) => width > fittedWidth * 1.3);
      await waitUntilIdle();

      await gestures.swipe(SWIPE_LEFT);
      await waitUntilFitted(page, /9 Aug 2023/);

      await gestures.swipe({ from: CENTER, to: { x: 195, y: 120 } });
      await details.waitFor();
      assert.ok(await page.getByText('Google Pixel 7').isVisible());
      await waitUntilIdle();
    },
  );

  await t.test('a swipe down closes the info sheet first', async () => {
    await gestures.swipe({ from: { x: 195, y: 150 }, to: CENTER });
    await details.waitFor({ state: 'detached' });
    assert.ok(await secondPhoto.isVisible());
  });

  await t.test('a rotation keeps the current photo', async () => {
    await page.setViewportSize({ width: 844, height: 390 });
    await waitForBox(secondPhoto, ({ x }) => Math.round(x) === 162);
    await page.setViewportSize(viewport);
    await waitUntilFitted(page, /9 Aug 2023/);
  });

  await t.test('a tap hides the controls', async () => {
    await page.touchscreen.tap(CENTER.x, CENTER.y);
    await page.getByRole('slider').waitFor({ state: 'hidden' });
  });

  await t.test('a second tap shows them again', async () => {
    await page.touchscreen.tap(CENTER.x, CENTER.y);
    await page.getByRole('slider').waitFor();
  });

  await t.test('an unzoomed photo does not load its original', () => {
    assert.equal(hasRequestedOriginal(), false);
  });

  await t.test('a pinch stops at five times the size', async () => {
    await gestures.pinch({
      center: CENTER,
      startDistance: 20,
      endDistance: 360,
    });
    await waitUntilIdle();
    const { width } = await secondPhoto.boundingBox();
    assert.equal(Math.round(width), viewport.width * 5);
  });

  await t.test('a zoomed photo loads its original', () => {
    assert.equal(hasRequestedOriginal(), true);
  });

  await t.test('a double tap undoes the zoom', async () => {
    await gestures.doubleTap(CENTER);
    await waitUntilFitted(page, /9 Aug 2023/);
    await waitUntilIdle();
  });

  await t.test('a drag on the handle opens the info sheet', async () => {
    await gestures.swipe({ from: { x: 195, y: 780 }, to: CENTER });
    await details.waitFor();
    await waitUntilIdle();
  });

  await t.test('a tap on the photo closes the info sheet', async () => {
    await page.touchscreen.tap(CENTER.x, 250);
    await details.waitFor({ state: 'detached' });
  });

  await t.test('a swipe moves to the next item', async () => {
    await gestures.swipe(SWIPE_LEFT);
    await page.getByText('3 / 4').waitFor();
    await waitUntilIdle();
  });

  await t.test(
    'check 11: a portrait phone video plays in portrait, not stretched',
    async () => {
      const expectedRatio = 72 / 128;

      await waitUntil(() => video.evaluate(element => element.currentTime > 0));

      const frameRatio = await video.evaluate(
        element => element.videoWidth / element.videoHeight,
      );
      const { width, height } = await video.boundingBox();
      assert.equal(frameRatio, expectedRatio);
      assert.ok(Math.abs(width / height - expectedRatio) < 0.01);
    },
  );

  await t.test('a drag on the seek bar keeps the video', async () => {
    const box = await video.boundingBox();
    const y = box.y + box.height - 20;
    await gestures.swipe({ from: { x: 340, y }, to: { x: 40, y } });
    await waitUntilIdle();
    assert.ok(await video.isVisible());
  });

  await t.test('a swipe elsewhere stops the video', async () => {
    await gestures.swipe({ from: { x: 340, y: 300 }, to: { x: 40, y: 300 } });
    await video.waitFor({ state: 'detached' });
    await waitUntilIdle();
  });

  await t.test('a swipe down closes the Viewer', async () => {
    await gestures.swipe({ from: CENTER, to: { x: 195, y: 720 } });
    await page.getByRole('slider').waitFor({ state: 'detached' });
  });
});

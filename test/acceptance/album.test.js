import { DEFAULT_PAGE_SIZE } from '@homeroll/common/limits';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALBUM_TITLE, createAlbum } from '../support/albums.js';
import { getButton, getCell, scrollGrid } from '../support/appActions.js';
import { startHarness } from '../support/harness.js';
import { waitForQuietDom } from '../support/pageActivity.js';
import { waitUntil } from '../support/waitUntil.js';

const LARGE_PHOTO_COUNT = 5000;
const PAGE_COUNT = LARGE_PHOTO_COUNT / DEFAULT_PAGE_SIZE;
const MAX_MOUNTED_CELL_COUNT = 100;
const MAX_SCROLL_OFFSET = 1_000_000;

/** Inserts rows without files. Photo N has the place "Place N". */
function insertPhotoRows(db, album) {
  return db.query(
    `WITH inserted AS (
       INSERT INTO photos (id, uploader_id, kind, taken_at, place_name, width,
         height, thumb_hash, file_name, mime_type, size_bytes, sha256,
         original_path)
       SELECT gen_random_uuid(), $1, 'image',
         timestamp '2023-08-08' + number * interval '20 minutes',
         'Place ' || number, 4, 3, '1QcSHQRnh493V4dIh4eXh1h4kJUI',
         number || '.jpg', 'image/jpeg', 1, sha256(number::text::bytea),
         number || '.jpg'
       FROM generate_series(1, $3) AS number
       RETURNING id, taken_at)
     INSERT INTO album_photos (album_id, photo_id, taken_at)
     SELECT $2, id, taken_at FROM inserted`,
    [album.ownerId, album.id, LARGE_PHOTO_COUNT],
  );
}

// The inserted rows have no files, and loading a thumbnail for each mounted
// cell would take most of the test's time.
function leaveThumbnailsPending(page) {
  return page.evaluate(() => {
    const fetchResource = window.fetch;
    window.fetch = (resource, options) =>
      String(resource).endsWith('/thumbnail')
        ? new Promise(() => {})
        : fetchResource(resource, options);
  });
}

function getNumberedCell(page, number) {
  return getCell(page, new RegExp(`^Photo, .*, Place ${number}$`));
}

function scrollToEnd(page, isDone) {
  return waitUntil(async () => {
    await scrollGrid(page, MAX_SCROLL_OFFSET);
    return isDone();
  });
}

/** Returns a handle of `{ peak }`, the most cells that the DOM has held. */
function observeCellCount(page) {
  return page.evaluateHandle(() => {
    const cellCount = { peak: 0 };
    new MutationObserver(() => {
      const cells = document.querySelectorAll('[data-testid="photo-cell"]');
      cellCount.peak = Math.max(cellCount.peak, cells.length);
    }).observe(document.body, { childList: true, subtree: true });
    return cellCount;
  });
}

// The subtests share one server and one app, which cost the most to start.
test('an album of 5,000 photos', async t => {
  const { server, openApp } = await startHarness(t);
  const album = await createAlbum(server);
  const { page, requestedUrls, openAlbum, scrollTo } = await openApp({
    username: 'mum',
  });
  // The list loads first, so that its card requests no cover.
  await getButton(page, /^#1 /).waitFor();
  await leaveThumbnailsPending(page);
  await insertPhotoRows(server.context.db, album);
  await openAlbum(ALBUM_TITLE);
  await getNumberedCell(page, 1).waitFor();

  await t.test(
    'pages to the end with at most 100 cells mounted at any time',
    async () => {
      const countPageRequests = () =>
        requestedUrls.filter(url => url.includes(`${album.id}/photos?`)).length;
      const cellCount = await observeCellCount(page);

      for (let pageNumber = 1; pageNumber <= PAGE_COUNT; pageNumber += 1) {
        await scrollToEnd(page, () => countPageRequests() >= pageNumber);
      }
      await scrollToEnd(page, () =>
        getNumberedCell(page, LARGE_PHOTO_COUNT).isVisible(),
      );

      const { peak } = await cellCount.jsonValue();
      assert.ok(
        peak <= MAX_MOUNTED_CELL_COUNT,
        `The peak cell count is ${peak}`,
      );
      assert.equal(countPageRequests(), PAGE_COUNT);
    },
  );

  await t.test('keeps the top photo in view on rotation', async subtest => {
    const { width, height } = page.viewportSize();
    subtest.after(() => page.setViewportSize({ width, height }));
    const cell = getNumberedCell(page, 100);
    await scrollGrid(page, 0);
    await scrollTo(cell);
    await waitForQuietDom(page);
    await cell.evaluate(element => element.scrollIntoView({ block: 'start' }));
    await waitForQuietDom(page);

    await page.setViewportSize({ width: height, height: width });
    await waitForQuietDom(page);

    const { y } = await cell.boundingBox();
    assert.ok(y > 0 && y < width, `The cell's y is ${y}`);
  });
});

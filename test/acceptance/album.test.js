import { DEFAULT_PAGE_SIZE } from '@homeroll/common/limits';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJpeg } from '../../server/test/support/mediaFixtures.js';
import { startHarness } from '../support/harness.js';
import { waitForQuietDom } from '../support/pageActivity.js';
import { waitUntil } from '../support/waitUntil.js';

const LARGE_PHOTO_COUNT = 5000;
const PAGE_COUNT = LARGE_PHOTO_COUNT / DEFAULT_PAGE_SIZE;
const MAX_MOUNTED_CELL_COUNT = 100;
const MAX_SCROLL_OFFSET = 1_000_000;

function createAlbum(server, title) {
  return server.callApi('mum', 'POST', '/albums', {
    title,
    audience: 'everyone',
  });
}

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

async function createSharedAlbum(server) {
  const album = await createAlbum(server, 'Coast 2023');
  for (const [username, hour] of [
    ['mum', '10'],
    ['dad', '11'],
  ]) {
    await server.addFile({
      username,
      albumId: album.id,
      fileName: `${username}.jpg`,
      content: await createJpeg({ takenAt: `2023:08:08 ${hour}:00:00` }),
    });
  }
  return album;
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

function getCell(page, number) {
  return page.getByLabel(new RegExp(`^Photo, .*, Place ${number}$`));
}

function scrollGrid(page, offsetY) {
  return page
    .getByTestId('photo-grid')
    .evaluate((grid, y) => grid.scrollBy(0, y), offsetY);
}

function scrollToEnd(page, isDone) {
  return waitUntil(async () => {
    await scrollGrid(page, MAX_SCROLL_OFFSET);
    return isDone();
  });
}

// Until it is at rest, the list mounts extra rows in proportion to its velocity.
function waitUntilFewCellsMounted(page) {
  const cells = page.getByTestId('photo-cell');
  return waitUntil(async () => (await cells.count()) <= MAX_MOUNTED_CELL_COUNT);
}

// The subtests share one server and one app, which cost the most to start.
test('Album', async t => {
  const { server, openApp } = await startHarness(t);
  const sharedAlbum = await createSharedAlbum(server);
  const largeAlbum = await createAlbum(server, 'Archive');
  const { page, gestures, requestedUrls, openAlbum } = await openApp({
    username: 'dad',
  });

  await t.test(
    'check 9: a non-owner sees no Edit or Delete, except Delete on their own photo',
    async () => {
      const editOrDelete = page.getByRole('button', { name: /Edit|Delete/ });
      const ownersPhoto = page.getByTestId('photo-cell').nth(0);
      const ownPhoto = page.getByTestId('photo-cell').nth(1);

      await openAlbum(sharedAlbum.title);
      await ownPhoto.waitFor();
      assert.equal(await editOrDelete.count(), 0);

      await gestures.longPress(ownersPhoto);
      await page.getByText('1 / 2 selected').waitFor();
      assert.equal(await editOrDelete.count(), 0);

      await ownPhoto.tap();
      await ownersPhoto.tap();
      await editOrDelete.waitFor();
      assert.deepEqual(await editOrDelete.allTextContents(), ['Delete']);

      await page.getByRole('button', { name: 'Cancel selection' }).tap();
      await ownersPhoto.tap();
      await page.getByRole('button', { name: 'Save original' }).waitFor();
      assert.equal(await editOrDelete.count(), 0);

      await page.getByRole('button', { name: 'Close' }).tap();
      await ownPhoto.tap();
      await page.getByRole('button', { name: 'Delete' }).waitFor();
    },
  );

  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await insertPhotoRows(server.context.db, largeAlbum);
  await leaveThumbnailsPending(page);
  await openAlbum(largeAlbum.title);
  await getCell(page, 1).waitFor();

  await t.test(
    '5,000 photos page to the end with a bounded number of mounted cells',
    async () => {
      const countPageRequests = () =>
        requestedUrls.filter(url => url.includes(`${largeAlbum.id}/photos?`))
          .length;

      for (let pageNumber = 1; pageNumber <= PAGE_COUNT; pageNumber += 1) {
        await scrollToEnd(page, () => countPageRequests() >= pageNumber);
        await waitUntilFewCellsMounted(page);
      }
      await scrollToEnd(page, () =>
        getCell(page, LARGE_PHOTO_COUNT).isVisible(),
      );
      await waitUntilFewCellsMounted(page);

      assert.equal(countPageRequests(), PAGE_COUNT);
    },
  );

  await t.test('a rotation keeps the top photo in view', async () => {
    const cell = getCell(page, LARGE_PHOTO_COUNT - 100);
    await waitUntil(async () => {
      await scrollGrid(page, -500);
      return (await cell.count()) > 0;
    });
    await cell.evaluate(element => element.scrollIntoView({ block: 'start' }));
    await waitForQuietDom(page);

    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width: height, height: width });
    await waitForQuietDom(page);

    const { y } = await cell.boundingBox();
    assert.ok(y > 0 && y < width, `The cell's y is ${y}`);
  });
});

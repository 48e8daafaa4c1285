import { DEFAULT_PAGE_SIZE } from '@homeroll/common/limits';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJpeg } from '../../server/test/support/mediaFixtures.js';
import { startHarness } from '../support/harness.js';
import { waitUntil } from '../support/waitUntil.js';

const LARGE_PHOTO_COUNT = 5000;
const PAGE_COUNT = LARGE_PHOTO_COUNT / DEFAULT_PAGE_SIZE;
const MAX_MOUNTED_CELL_COUNT = 100;
const ALBUM = { title: 'Coast 2023', audience: 'everyone' };

/** Inserts rows without files. Photo N has the place "Place N". */
function insertPhotoRows(db, album, photoCount) {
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
    [album.ownerId, album.id, photoCount],
  );
}

async function openLargeAlbum(t, photoCount) {
  const { server, openApp } = await startHarness(t);
  const album = await server.callApi('mum', 'POST', '/albums', ALBUM);
  const app = await openApp({ username: 'mum' });
  const thumbnail = await createJpeg();
  await app.page.route('**/thumbnail', route =>
    route.fulfill({ body: thumbnail }),
  );
  await insertPhotoRows(server.context.db, album, photoCount);
  await app.openAlbum(ALBUM.title);
  await app.page.getByTestId('photo-cell').first().waitFor();
  return app;
}

function getCell(page, number) {
  return page.getByLabel(new RegExp(`^Photo, .*, Place ${number}$`));
}

function scrollToEndAndCountCells(page) {
  return page.getByTestId('photo-grid').evaluate(grid => {
    grid.scrollBy(0, grid.scrollHeight);
    return grid.querySelectorAll('[data-testid="photo-cell"]').length;
  });
}

test('check 9: a non-owner sees no Edit or Delete, except Delete on their own photo', async t => {
  const { server, openApp } = await startHarness(t);
  const album = await server.callApi('mum', 'POST', '/albums', ALBUM);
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
  const { page, openAlbum, gestures } = await openApp({ username: 'dad' });
  const editOrDelete = page.getByRole('button', { name: /Edit|Delete/ });
  const ownersPhoto = page.getByTestId('photo-cell').nth(0);
  const ownPhoto = page.getByTestId('photo-cell').nth(1);

  await openAlbum(ALBUM.title);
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
});

test('an album of 5,000 photos pages to its end with a bounded number of mounted cells', async t => {
  const { page, requestedUrls } = await openLargeAlbum(t, LARGE_PHOTO_COUNT);
  const countPageRequests = () =>
    requestedUrls.filter(url => url.includes('/photos?')).length;
  const mountedCellCounts = [];

  for (let pageNumber = 1; pageNumber <= PAGE_COUNT; pageNumber += 1) {
    await waitUntil(async () => {
      mountedCellCounts.push(await scrollToEndAndCountCells(page));
      return countPageRequests() >= pageNumber;
    });
  }
  await waitUntil(async () => {
    mountedCellCounts.push(await scrollToEndAndCountCells(page));
    return (await getCell(page, LARGE_PHOTO_COUNT).count()) > 0;
  });

  const maxCellCount = Math.max(...mountedCellCounts);
  assert.ok(maxCellCount <= MAX_MOUNTED_CELL_COUNT, `${maxCellCount} cells`);
  assert.equal(countPageRequests(), PAGE_COUNT);
});

test('rotating the phone keeps the top photo of the grid in view', async t => {
  const { page, scrollTo, waitUntilIdle } = await openLargeAlbum(t, 190);
  const cell = getCell(page, 80);
  await scrollTo(cell);
  await cell.evaluate(element => element.scrollIntoView({ block: 'start' }));
  await waitUntilIdle();

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await waitUntilIdle();

  const { y } = await cell.boundingBox();
  assert.ok(y > 0 && y < width, `The cell's y is ${y}`);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALBUM_TITLE, createAlbum } from '../support/albums.js';
import { addStop, getButton, tapButton } from '../support/appActions.js';
import { getCenter } from '../support/gestures.js';
import { startHarness } from '../support/harness.js';

const LISBON = { name: 'Lisbon', lat: 38.72, lon: -9.14 };
const PORTO = { name: 'Porto', lat: 41.15, lon: -8.61 };

test('check 3: in an empty library, a new album with 2 stops and a car leg is #1, with its route drawn', async t => {
  const { openApp } = await startHarness(t);
  const { page } = await openApp({ username: 'mum' });
  await page.getByText('No albums yet — create one.').waitFor();

  await getButton(page, 'New album').first().tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(ALBUM_TITLE);
  await addStop(page, 'Lisbon');
  await addStop(page, 'Porto');
  await page.getByRole('radio', { name: 'Car' }).tap();
  await tapButton(page, 'Save');

  const map = getButton(page, /^Journey map: Lisbon, Porto/);
  await map.locator('[data-drawn-lines="car-0 car-1"]').waitFor();

  await tapButton(page, 'Back');
  await getButton(page, /^#1 Coast 2023/).waitFor();
});

test('dragging a stop by its handle reorders the journey', async t => {
  const { server, openApp } = await startHarness(t);
  await createAlbum(server, {
    journey: { stops: [LISBON, PORTO], legModes: ['train'] },
  });
  const { page, gestures, openAlbum, waitUntilIdle } = await openApp({
    username: 'mum',
  });
  await openAlbum(ALBUM_TITLE);
  await tapButton(page, 'Edit album');
  const handle = page.getByTestId('stop-handle').nth(1);
  await handle.waitFor();
  // The list can be sorted only once it has measured its rows.
  await waitUntilIdle();

  const from = await getCenter(handle);
  await gestures.drag({ from, to: { x: from.x, y: from.y - 110 } });
  await page.getByRole('group', { name: 'Stop 1, Porto' }).waitFor();
  await tapButton(page, 'Save');

  await getButton(page, /^Journey map: Porto, Lisbon/).waitFor();
});

test('the map loads its tiles behind a path prefix', async t => {
  const { server, openApp } = await startHarness(t, { hasPathPrefix: true });
  await createAlbum(server, { journey: { stops: [LISBON], legModes: [] } });
  const { page, openAlbum } = await openApp({ username: 'mum' });

  const [response] = await Promise.all([
    page.waitForResponse(/\/tiles\//),
    openAlbum(ALBUM_TITLE),
  ]);

  assert.match(new URL(response.url()).pathname, /^\/photos\/api\/v1\/tiles\//);
  assert.equal(await response.headerValue('content-type'), 'image/png');
});

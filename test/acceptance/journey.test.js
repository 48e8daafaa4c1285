import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCenter } from '../support/gestures.js';
import { startHarness } from '../support/harness.js';

const LISBON = { name: 'Lisbon', lat: 38.72, lon: -9.14 };
const PORTO = { name: 'Porto', lat: 41.15, lon: -8.61 };

async function addStop(page, name) {
  await page.getByRole('button', { name: 'Add stop' }).tap();
  await page.getByRole('textbox', { name: 'Search places' }).fill(name);
  await page
    .getByRole('button', { name: new RegExp(`^${name} \\S+, Portugal`) })
    .first()
    .tap();
}

test('check 3: a new album with 2 stops and a car leg is #1, with its route drawn', async t => {
  const { openApp } = await startHarness(t);
  const { page } = await openApp({ username: 'mum' });
  await page.getByText('No albums yet — create one.').waitFor();

  await page.getByRole('button', { name: 'New album' }).first().tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Coast 2023');
  await addStop(page, 'Lisbon');
  await addStop(page, 'Porto');
  await page.getByRole('radio', { name: 'Car' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();

  const map = page.getByRole('button', { name: /^Journey map: Lisbon, Porto/ });
  const canvas = map.locator('[data-drawn-lines]');
  assert.equal(await canvas.getAttribute('data-drawn-lines'), 'car-0 car-1');

  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('button', { name: /^#1 Coast 2023/ }).waitFor();
});

test('dragging a stop by its handle reorders the journey', async t => {
  const { server, openApp } = await startHarness(t);
  await server.callApi('mum', 'POST', '/albums', {
    title: 'Coast 2023',
    journey: { stops: [LISBON, PORTO], legModes: ['train'] },
  });
  const { page, gestures, openAlbum } = await openApp({ username: 'mum' });
  await openAlbum('Coast 2023');
  await page.getByRole('button', { name: 'Edit album' }).tap();

  const from = await getCenter(page.getByTestId('stop-handle').last());
  await gestures.drag({ from, to: { x: from.x, y: from.y - 110 } });
  await page.getByRole('group', { name: 'Stop 1, Porto' }).waitFor();
  await page.getByRole('button', { name: 'Save' }).tap();

  await page
    .getByRole('button', { name: /^Journey map: Porto, Lisbon/ })
    .waitFor();
});

test('the map loads its tiles behind a path prefix', async t => {
  const { server, openApp } = await startHarness(t, { hasPathPrefix: true });
  await server.callApi('mum', 'POST', '/albums', {
    title: 'Coast 2023',
    journey: { stops: [LISBON], legModes: [] },
  });
  const { page, openAlbum } = await openApp({ username: 'mum' });

  const [response] = await Promise.all([
    page.waitForResponse(/\/tiles\//),
    openAlbum('Coast 2023'),
  ]);

  assert.match(new URL(response.url()).pathname, /^\/photos\/api\/v1\/tiles\//);
  assert.equal(await response.headerValue('content-type'), 'image/png');
});

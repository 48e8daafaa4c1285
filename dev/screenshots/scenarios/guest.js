import { rm } from 'node:fs/promises';
import { getRenditionPath } from '../../../server/src/media/storage.js';
import { findPhotoFile } from '../../../server/src/media/queries.js';
import { setSiteName } from '../../../server/src/settings/queries.js';
import { insertTestPhoto } from '../../../server/test/support/fixtures.js';
import { blockPhotos } from '../../../test/support/guestPage.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

const PASSWORD = 'sardines';
const PAGE_SIZE = 120;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const LONG_NAME_STOPS = [
  { name: 'Vila Real de Santo António', lat: 37.19, lon: -7.42 },
  { name: 'São Bartolomeu de Messines e Silves', lat: 37.26, lon: -8.29 },
  { name: 'Vila Nova de Milfontes', lat: 37.72, lon: -8.78 },
];

async function shareAlbum(server, title) {
  const album = await server.findAlbum('mum', title);
  return server.callApi('mum', 'POST', `/albums/${album.id}/share-links`, {
    password: PASSWORD,
    expiresAt: new Date(Date.now() + WEEK_MS).toISOString(),
  });
}

async function submitPassword(page, password) {
  await page.locator('#password').fill(password);
  await Promise.all([page.waitForEvent('load'), page.keyboard.press('Enter')]);
}

async function openSharedAlbum({ server, openPage }, title) {
  const page = await openPage((await shareAlbum(server, title)).url);
  await submitPassword(page, PASSWORD);
  return page;
}

export const scenarios = [
  {
    name: 'password',
    async run({ server, openPage, capture }) {
      const { id, url } = await shareAlbum(server, 'Coast 2023');
      const page = await openPage(url);
      await capture(page, 'guest-password');

      await submitPassword(page, 'not the password');
      await capture(page, 'guest-password-wrong');

      await page.goto(`${url}/map`);
      await capture(page, 'guest-locked');

      await page.goto(url.slice(0, -1));
      await capture(page, 'guest-unknown-link');

      await server.callApi('mum', 'DELETE', `/share-links/${id}`);
      await page.goto(url);
      await capture(page, 'guest-gone');
    },
  },
  {
    name: 'failures',
    async run(tools) {
      const { capture, openPage, server } = tools;
      const { config, db } = server.context;
      const page = await openSharedAlbum(tools, 'Coast 2023');
      const videoCell = page.locator('[data-kind=video]').first();
      const videoUrl = await videoCell.evaluate(cell => cell.href);

      server.faults.set({ kind: 'failed', path: '/display' });
      await videoCell.click();
      await page.getByRole('alert').waitFor();
      await capture(page, 'guest-video-failed');
      await page.keyboard.press('Escape');

      await page.locator('[data-slideshow-start]').click();
      await page.getByRole('alert').waitFor();
      await capture(page, 'guest-slideshow-failed');
      server.faults.clear();

      const video = await findPhotoFile(db, videoUrl.split('/').at(-2));
      await rm(getRenditionPath(config, video, 'display'));
      await page.goto(videoUrl);
      await capture(page, 'guest-video-pending');

      const { url } = await shareAlbum(server, 'Coast 2023');
      const lockedPage = await openPage(url);
      const form = { password: 'not the password' };
      await waitUntil(
        async () =>
          (await lockedPage.request.post(url, { form })).status() === 429,
      );
      await submitPassword(lockedPage, PASSWORD);
      await capture(lockedPage, 'guest-password-throttled');

      await db.query('ALTER TABLE share_links RENAME TO unreadable_links');
      await lockedPage.goto(url);
      await capture(lockedPage, 'guest-server-error');
    },
  },
  {
    name: 'album',
    async run(tools) {
      const { capture, server } = tools;
      const page = await openSharedAlbum(tools, 'Coast 2023');
      await capture(page, 'guest-album');

      await page.locator('[data-map-expand]').click();
      await capture(page, 'guest-map');
      await page.locator('[data-map-close]').click();

      await page.locator('[data-slideshow-start]').click();
      await page.locator('[data-stage] img').click();
      await page
        .locator('[data-stage] img')
        .evaluate(image => image.getAnimations()[0]?.finish());
      await capture(page, 'guest-slideshow-paused');
      await page.keyboard.press('Escape');

      await page.locator('.cell').nth(1).click();
      await capture(page, 'guest-viewer');
      await page.keyboard.press('Escape');

      await page.locator('[data-kind=video]').first().click();
      await capture(page, 'guest-video');
      await page.keyboard.press('Escape');

      server.faults.set({ kind: 'failed', path: '/display' });
      await page.locator('.cell').last().click();
      await capture(page, 'guest-viewer-failed');
      await page.keyboard.press('Escape');
      await capture(page, 'guest-album-end');
    },
  },
  {
    name: 'other-albums',
    async run(tools) {
      const { albums } = await tools.server.callApi('mum', 'GET', '/albums');
      const longTitle = albums.find(({ title }) => title.length > 100).title;
      for (const [name, title] of [
        ['long-title', longTitle],
        ['no-map', 'Present ideas'],
        ['empty', 'Someday'],
      ]) {
        const page = await openSharedAlbum(tools, title);
        await tools.capture(page, `guest-album-${name}`);
      }
    },
  },
  {
    name: 'long-stop-names',
    async run(tools) {
      const { capture, server } = tools;
      const { id } = await server.findAlbum('mum', 'Coast 2023');
      await server.callApi('mum', 'PATCH', `/albums/${id}`, {
        journey: { stops: LONG_NAME_STOPS, legModes: ['car', 'train'] },
      });
      const page = await openSharedAlbum(tools, 'Coast 2023');
      await capture(page, 'guest-album-long-stop-names');

      await page.locator('[data-map-expand]').click();
      await capture(page, 'guest-map-long-stop-names');
    },
  },
  {
    name: 'long-site-name',
    async run({ server, openPage, capture }) {
      await setSiteName(
        server.context.db,
        'The photographs of the Featherstonehaugh and Cholmondeley families, since 1952',
      );
      const page = await openPage((await shareAlbum(server, 'Coast 2023')).url);
      await capture(page, 'guest-password-long-site-name');
      await submitPassword(page, PASSWORD);
      await capture(page, 'guest-album-long-site-name');
    },
  },
  {
    name: 'loading',
    async run(tools) {
      const { capture, server } = tools;
      const page = await openSharedAlbum(tools, 'Coast 2023');

      server.faults.set({ kind: 'slow', path: '/display', delayMs: 60_000 });
      await page.locator('[data-slideshow-start]').click();
      await capture(page, 'guest-slideshow-loading', { isLoading: true });
      server.faults.clear();
    },
  },
  {
    name: 'next-page-failed',
    async run(tools) {
      const { capture, server } = tools;
      const { id: albumId } = await server.findAlbum('mum', 'Someday');
      const page = await openSharedAlbum(tools, 'Someday');
      for (let index = 0; index <= PAGE_SIZE; index += 1) {
        await insertTestPhoto(server.context.db, server.users.mum, { albumId });
      }

      await blockPhotos(page);
      server.faults.set({ kind: 'dropped', path: 'cursor=' });
      await page.reload();
      await page.locator('footer').scrollIntoViewIfNeeded();
      await page.getByRole('alert').scrollIntoViewIfNeeded();
      await capture(page, 'guest-next-page-failed');
    },
  },
];

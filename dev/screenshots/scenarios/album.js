const SLOW_RESPONSE_MS = 12_000;
const LONG_TITLE_PATTERN = /^#\d+ .{100}/;

async function openAlbumList({ server, openApp }) {
  const app = await openApp({ username: 'mum' });
  await app.waitUntilIdle();
  const album = await server.findAlbum('mum', 'Coast 2023');
  return { app, page: app.page, albumPath: `/albums/${album.id}` };
}

export const scenarios = [
  {
    name: 'owner',
    async run({ server, openApp, capture, t }) {
      await server.context.db.query(
        "UPDATE photos SET is_display_ready = false WHERE id = (SELECT id FROM photos WHERE kind = 'video' ORDER BY taken_at DESC LIMIT 1)",
      );
      const { app, page } = await openAlbumList({ server, openApp });
      await app.openAlbum('Coast 2023');
      await capture(page, 'album');

      await page.getByRole('button', { name: t('album:delete.action') }).tap();
      await capture(page, 'album-delete');
      await page.getByRole('button', { name: t('common:cancel') }).tap();

      await app.setAirplaneMode(true);
      await capture(page, 'album-offline');
      await app.setAirplaneMode(false);

      await app.scrollTo(page.getByLabel(t('selection:grid.video')).first());
      await capture(page, 'album-days');

      await page.getByRole('button', { name: t('album:delete.action') }).tap();
      await page
        .getByRole('button', { name: t('common:delete'), exact: true })
        .tap();
      await capture(page, 'album-deleted');
    },
  },
  {
    name: 'other-albums',
    async run({ server, openApp, capture, t }) {
      const { app, page } = await openAlbumList({ server, openApp });
      const longTitleCard = page.getByRole('button', {
        name: LONG_TITLE_PATTERN,
      });
      await app.scrollTo(longTitleCard);
      await longTitleCard.tap();
      await capture(page, 'album-long-title');

      await page.getByRole('button', { name: t('common:back') }).tap();
      await app.scrollTo(page.getByText(t('albums:noPhotos')));
      await page.getByText(t('albums:noPhotos')).tap();
      await capture(page, 'album-empty');
    },
  },
  {
    name: 'non-owner',
    async run({ openApp, capture }) {
      const app = await openApp({ username: 'dad' });
      await app.openAlbum('Coast 2023');
      await capture(app.page, 'album-non-owner');
    },
  },
  {
    name: 'loading',
    async run({ server, openApp, capture }) {
      const { app, page, albumPath } = await openAlbumList({ server, openApp });
      server.faults.set({
        kind: 'slow',
        path: albumPath,
        delayMs: SLOW_RESPONSE_MS,
      });
      await app.openAlbum('Coast 2023');
      await capture(page, 'album-loading', { isLoading: true });
    },
  },
  {
    name: 'failed-photos',
    async run({ server, openApp, capture, t }) {
      const { app, page, albumPath } = await openAlbumList({ server, openApp });
      server.faults.set({ kind: 'failed', path: `${albumPath}/photos` });
      await app.openAlbum('Coast 2023');
      await app.scrollTo(page.getByRole('button', { name: t('common:retry') }));
      await capture(page, 'album-failed-photos');
    },
  },
  {
    name: 'failed-page',
    async run({ server, openApp, capture, t }) {
      const { app, page, albumPath } = await openAlbumList({ server, openApp });
      // No demo album fills a page of the default size.
      await page.route(`**${albumPath}/photos?*`, route =>
        route.continue({
          url: route
            .request()
            .url()
            .replace(/limit=\d+/, 'limit=6'),
        }),
      );
      server.faults.set({ kind: 'failed', path: 'cursor=' });
      await app.openAlbum('Coast 2023');
      await app.scrollTo(page.getByRole('button', { name: t('common:retry') }));
      await capture(page, 'album-failed-page');
    },
  },
  {
    name: 'unavailable',
    async run({ server, openApp, capture, t }) {
      const { app, page, albumPath } = await openAlbumList({ server, openApp });
      server.faults.set({ kind: 'failed', path: albumPath });
      await app.openAlbum('Coast 2023');
      await page.getByText(t('album:loadFailed')).waitFor();
      await capture(page, 'album-error');

      await app.setAirplaneMode(true);
      await capture(page, 'album-offline-uncached');

      server.faults.clear();
      await server.callApi('mum', 'DELETE', albumPath);
      await app.setAirplaneMode(false);
      await page.getByText(t('album:gone.title')).waitFor();
      await capture(page, 'album-gone');
    },
  },
];

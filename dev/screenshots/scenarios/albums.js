const ALBUMS_PATH = '/api/v1/albums';
const LONG_TITLE_PATTERN = /^#\d+ .{100}/;

export const scenarios = [
  {
    name: 'list',
    async run({ openApp, capture, t }) {
      const app = await openApp({ username: 'mum' });
      const { page } = app;
      await capture(page, 'albums');

      await app.scrollTo(
        page.getByRole('button', { name: LONG_TITLE_PATTERN }),
      );
      await capture(page, 'albums-long-title');

      await app.scrollTo(page.getByText(t('albums:noPhotos')));
      await capture(page, 'albums-without-photos');

      await page.getByRole('radio', { name: t('albums:grouping.place') }).tap();
      await capture(page, 'albums-by-place');

      await page.getByRole('radio', { name: t('albums:grouping.year') }).tap();
      await app.setAirplaneMode(true);
      await capture(page, 'albums-offline');
    },
  },
  {
    name: 'new-photos',
    async run({ server, openApp, capture }) {
      const app = await openApp({ username: 'mum' });
      await app.waitUntilIdle();

      const album = await server.findAlbum('mum', 'Coast 2023');
      const { photos } = await server.callApi('dad', 'GET', '/search');
      const photoIds = photos
        .filter(
          photo =>
            photo.uploaderId === server.users.dad.id &&
            !photo.albumIds.includes(album.id),
        )
        .map(photo => photo.id);
      await server.callApi('mum', 'PATCH', `/albums/${album.id}`, {
        startDate: album.startDate,
        endDate: album.endDate,
      });
      await server.callApi('dad', 'POST', `/albums/${album.id}/photos`, {
        photoIds,
      });
      await app.runBackgroundFetch();
      await capture(app.page, 'albums-new-photos');
    },
  },
  {
    name: 'empty',
    library: 'empty',
    async run({ openApp, capture }) {
      const { page } = await openApp({ username: 'mum' });
      await capture(page, 'albums-empty');
    },
  },
  {
    name: 'loading',
    library: 'empty',
    async run({ server, openApp, capture }) {
      server.faults.set({ kind: 'slow', path: ALBUMS_PATH, delayMs: 12_000 });
      const { page } = await openApp({ username: 'mum' });
      await capture(page, 'albums-loading', { isLoading: true });
    },
  },
  {
    name: 'error',
    library: 'empty',
    async run({ server, openApp, capture, t }) {
      server.faults.set({ kind: 'failed', path: ALBUMS_PATH });
      const app = await openApp({ username: 'mum' });
      await app.page.getByRole('button', { name: t('common:retry') }).waitFor();
      await capture(app.page, 'albums-error');

      await app.setAirplaneMode(true);
      await capture(app.page, 'albums-offline-uncached');
    },
  },
];

const ALBUMS_URL_PATTERN = '**/api/v1/albums';

export const scenarios = [
  {
    name: 'render-error',
    library: 'empty',
    async run({ openApp, capture, t }) {
      const { page, restart } = await openApp({ username: 'mum' });
      // React logs the error that the boundary catches, which fails a scenario.
      await page.addInitScript(() => {
        console.error = () => {};
        localStorage.removeItem('keyValue:queryCache');
      });
      await page.route(ALBUMS_URL_PATTERN, route =>
        route.fulfill({
          headers: { 'access-control-allow-origin': '*' },
          json: { albums: [null] },
        }),
      );

      await restart();
      await page
        .getByRole('button', { name: t('common:crash.restart') })
        .waitFor();
      await capture(page, 'recovery');
    },
  },
  {
    name: 'stopped-server',
    async run({ server, openApp, capture, t }) {
      const app = await openApp({ username: 'mum' });
      const { page } = app;
      await app.openAlbum('Coast 2023');
      await app.waitUntilIdle();
      await page.waitForFunction(() =>
        localStorage.getItem('keyValue:queryCache')?.includes('originalUrl'),
      );

      server.faults.set({ kind: 'dropped' });
      await app.restart();
      await page.getByText(t('common:offline.message')).waitFor();
      await capture(page, 'cold-start-offline');

      await app.openAlbum('Coast 2023');
      await capture(page, 'cold-start-offline-album');

      await page.getByTestId('photo-cell').first().tap();
      await capture(page, 'cold-start-offline-viewer');
    },
  },
  {
    name: 'expired-session',
    library: 'empty',
    async run({ server, openApp, capture, t }) {
      const { page, restart } = await openApp({ username: 'mum' });
      server.faults.set({ kind: 'unauthorized' });
      await restart();
      await page.getByText(t('errors:messages.SESSION_EXPIRED')).waitFor();
      await capture(page, 'session-expired');
    },
  },
];

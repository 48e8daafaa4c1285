const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_TITLE =
  'The summer when all the cousins met at the old farmhouse, swam in the river every morning and slept out under the stars';

async function openShareAlbum({ openApp, t }, albumTitle = 'Coast 2023') {
  const app = await openApp({ username: 'mum' });
  await app.openAlbum(albumTitle);
  await app.page.getByRole('button', { name: t('share:title') }).tap();
  return app;
}

export const scenarios = [
  {
    name: 'links',
    async run(tools) {
      const { capture, server, t } = tools;
      const album = await server.findAlbum('mum', 'Coast 2023');
      for (const dayCount of [100, 6]) {
        await server.callApi('mum', 'POST', `/albums/${album.id}/share-links`, {
          password: 'sardines',
          expiresAt: new Date(Date.now() + dayCount * DAY_MS).toISOString(),
        });
      }
      const { page, setAirplaneMode } = await openShareAlbum(tools);
      await capture(page, 'share-links');

      await page
        .getByRole('button', { name: t('share:revoke') })
        .last()
        .tap();
      await capture(page, 'share-revoke');
      await page.getByRole('button', { name: t('common:cancel') }).tap();

      await setAirplaneMode(true);
      await capture(page, 'share-offline');
    },
  },
  {
    name: 'create',
    async run(tools) {
      const { capture, server, t } = tools;
      server.faults.set({ kind: 'failed', path: '/share-links' });
      const { page } = await openShareAlbum(tools);
      const passwordField = page.getByLabel(t('share:password'), {
        exact: true,
      });
      const tapButton = key => page.getByRole('button', { name: t(key) }).tap();

      await page.getByText(t('share:linksFailed')).waitFor();
      await passwordField.fill('short');
      await tapButton('share:create');
      await capture(page, 'share-errors');

      server.faults.clear();
      await tapButton('common:retry');
      await passwordField.fill('sardines');
      await capture(page, 'share-empty');

      await tapButton('share:create');
      await capture(page, 'share-ready');

      await tapButton('share:ready.copy');
      await capture(page, 'share-copied');
    },
  },
  {
    name: 'long-title',
    library: 'empty',
    async run(tools) {
      const { capture, server, t } = tools;
      await server.callApi('mum', 'POST', '/albums', { title: LONG_TITLE });
      server.faults.set({
        kind: 'slow',
        path: '/share-links',
        delayMs: 60_000,
      });
      const { page } = await openShareAlbum(tools, LONG_TITLE);
      await capture(page, 'share-loading', { isLoading: true });

      server.faults.clear();
      await page.getByRole('button', { name: t('share:ends') }).tap();
      await capture(page, 'share-end-date');
    },
  },
];

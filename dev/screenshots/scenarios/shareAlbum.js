const DAY_MS = 24 * 60 * 60 * 1000;

async function openShareAlbum({ openApp, t }) {
  const app = await openApp({ username: 'mum' });
  await app.openAlbum('Coast 2023');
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
    },
  },
];

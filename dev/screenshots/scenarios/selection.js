const SLOW_RESPONSE_MS = 12_000;
const SELECTED_CELL_INDEXES = [0, 2, 3];

function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

async function selectCells(app, t) {
  await tapButton(app.page, t('selection:start'));
  const cells = app.page.getByTestId('photo-cell');
  await app.scrollTo(cells.nth(SELECTED_CELL_INDEXES.at(-1)));
  for (const index of SELECTED_CELL_INDEXES) {
    await cells.nth(index).tap();
  }
}

/** Opens "Coast 2023" as its owner, who then added every photo in it. */
async function openSelection({ server, openApp, t }, deviceSettings) {
  const album = await server.findAlbum('mum', 'Coast 2023');
  await server.context.db.query(
    'UPDATE photos SET uploader_id = $1 WHERE $2 = ANY (album_ids)',
    [album.ownerId, album.id],
  );
  const app = await openApp({ username: 'mum', deviceSettings });
  await app.openAlbum(album.title);
  await selectCells(app, t);
  return app;
}

export const scenarios = [
  {
    name: 'actions',
    async run({ server, openApp, capture, t }) {
      const { page } = await openSelection({ server, openApp, t });
      await capture(page, 'selection');

      await tapButton(page, t('selection:actions.people'));
      await capture(page, 'selection-people');
      await page.getByLabel(t('selection:people.field')).fill('Gran');
      await capture(page, 'selection-people-typed');
      await tapButton(page, t('common:close'));
      await tapButton(page, t('common:discard.confirm'));

      await tapButton(page, t('selection:actions.addToAlbum'));
      await capture(page, 'selection-album-chooser');
      await tapButton(page, t('common:close'));

      await tapButton(page, t('selection:actions.remove'));
      await capture(page, 'selection-remove');
      await tapButton(page, t('common:cancel'));

      await tapButton(page, t('selection:actions.delete'));
      await capture(page, 'selection-delete');
      server.faults.set({ kind: 'failed', method: 'DELETE', count: 2 });
      await tapButton(page, t('selection:actions.delete'));
      await page.getByRole('button', { name: t('common:done') }).waitFor();
      await capture(page, 'selection-partial-failure');
    },
  },
  {
    name: 'save',
    async run({ server, openApp, capture, t }) {
      const app = await openSelection(
        { server, openApp, t },
        { permissions: { savePhotos: 'blocked' } },
      );
      const { page } = app;
      await tapButton(page, t('selection:actions.save'));
      await capture(page, 'selection-save-permission');
      await tapButton(page, t('common:cancel'));

      await app.updateDeviceSettings({
        permissions: { savePhotos: 'granted' },
        unsupportedExtensions: ['jpg'],
      });
      await tapButton(page, t('selection:actions.save'));
      await page.getByRole('alertdialog').waitFor();
      await capture(page, 'selection-save-rendition');
      await tapButton(page, t('common:cancel'));

      server.faults.set({
        kind: 'slow',
        path: '/original',
        method: 'GET',
        count: 1,
        delayMs: SLOW_RESPONSE_MS,
      });
      await tapButton(page, t('selection:actions.save'));
      await capture(page, 'selection-save-progress', { isLoading: true });
    },
  },
  {
    name: 'no-album',
    async run({ server, openApp, capture, t }) {
      const album = await server.findAlbum('mum', 'Coast 2023');
      await server.callApi('mum', 'DELETE', `/albums/${album.id}`);
      const app = await openApp({ username: 'mum' });
      await app.openTab(t('common:tabs.settings'));
      await app.page
        .getByRole('button', { name: t('album:noAlbum.title') })
        .tap();
      await capture(app.page, 'no-album');

      await tapButton(app.page, t('selection:start'));
      await tapButton(app.page, t('selection:selectAll'));
      await tapButton(app.page, t('selection:actions.delete'));
      await tapButton(app.page, t('selection:actions.delete'));
      await app.page.getByText(t('album:noAlbum.emptyTitle')).waitFor();
      await capture(app.page, 'no-album-empty');
    },
  },
];

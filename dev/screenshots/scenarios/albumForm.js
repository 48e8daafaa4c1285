async function openNewAlbumForm({ openApp, t }) {
  const app = await openApp({ username: 'mum' });
  await app.page.getByRole('button', { name: t('albums:newAlbum') }).tap();
  return app;
}

async function openEditForm({ openApp, t }, title) {
  const app = await openApp({ username: 'mum' });
  await app.openAlbum(title);
  await app.page.getByRole('button', { name: t('album:edit') }).tap();
  return app;
}

function tapButton(page, name) {
  return page.getByRole('button', { name }).last().tap();
}

async function searchPlace(page, t, text, expectedName) {
  const name = t('albumForm:search.label');
  await page.getByRole('textbox', { name }).fill(text);
  await page.getByRole('dialog').getByText(expectedName).first().waitFor();
}

export const scenarios = [
  {
    name: 'new',
    async run(tools) {
      const { capture, t } = tools;
      const { page } = await openNewAlbumForm(tools);
      await capture(page, 'album-form-new');

      await page
        .getByRole('radio', { name: t('albumForm:audience.members') })
        .tap();
      await page.getByRole('checkbox', { name: 'Dad' }).tap();
      await capture(page, 'album-form-members');

      await page.getByRole('checkbox', { name: 'Dad' }).tap();
      await tapButton(page, t('common:done'));
      await tapButton(page, t('common:save'));
      await capture(page, 'album-form-errors');

      await tapButton(page, t('common:close'));
      await capture(page, 'album-form-discard');
    },
  },
  {
    name: 'sheets',
    async run(tools) {
      const { server, capture, t } = tools;
      const { page } = await openNewAlbumForm(tools);
      await tapButton(page, t('albumForm:place.label'));
      await capture(page, 'album-form-place-hint');

      await searchPlace(page, t, 'port', 'Portugal');
      await capture(page, 'album-form-place-search');

      await tapButton(page, t('common:close'));
      await tapButton(page, t('albumForm:journey.addStop'));
      await searchPlace(page, t, 'xqz', t('albumForm:search.noResults'));
      await capture(page, 'album-form-no-place');

      server.faults.set({ kind: 'failed', path: '/places' });
      await searchPlace(page, t, 'lisb', t('common:loadFailed'));
      await capture(page, 'album-form-place-failed');

      await tapButton(page, t('common:close'));
      await tapButton(page, t('albumForm:dates.label'));
      await capture(page, 'album-form-dates');
    },
  },
  {
    name: 'edit',
    async run(tools) {
      const { server, capture, t } = tools;
      const app = await openEditForm(tools, 'Coast 2023');
      const { page } = app;
      await capture(page, 'album-form-edit');

      await tapButton(page, t('albumForm:suggestion.label'));
      await tapButton(page, t('albumForm:suggestion.replace'));
      await app.scrollTo(
        page.getByRole('button', { name: t('albumForm:journey.addStop') }),
      );
      await capture(page, 'album-form-suggestion');

      server.faults.set({ kind: 'failed', method: 'PATCH' });
      await tapButton(page, t('common:save'));
      await capture(page, 'album-form-save-failed');

      await app.setAirplaneMode(true);
      await capture(page, 'album-form-offline');
    },
  },
  {
    name: 'long-title',
    async run(tools) {
      const { page } = await openEditForm(tools, 'The weekend when Grandpa');
      await tools.capture(page, 'album-form-long-title');
    },
  },
  {
    name: 'unavailable',
    async run(tools) {
      const { server, capture, t } = tools;
      const path = /\/albums\/[\w-]+$/;
      server.faults.set({ kind: 'slow', path, delayMs: 60_000 });
      const { page, waitUntilIdle } = await openEditForm(tools, 'Coast 2023');
      await capture(page, 'album-form-loading', { isLoading: true });

      // The request times out.
      await page.getByRole('button', { name: t('common:retry') }).waitFor();
      await capture(page, 'album-form-load-failed');

      // The delayed request must end before the server closes its database.
      server.faults.clear();
      await waitUntilIdle();
    },
  },
];

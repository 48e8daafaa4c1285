const SEARCH_PATH = '/api/v1/search';
const SLOW_RESPONSE_MS = 12_000;

async function openSearch({ openApp, t }) {
  const app = await openApp({ username: 'mum' });
  await app.openTab(t('common:tabs.search'));
  const field = app.page.getByRole('textbox', { name: t('search:field') });
  return { app, page: app.page, field };
}

async function closeFilter(page, t) {
  const closeButton = page.getByRole('button', {
    name: t('common:close'),
    includeHidden: true,
  });
  await closeButton.tap();
  // The sheet holds the keyboard focus until it has animated out.
  await closeButton.waitFor({ state: 'detached' });
}

function openFilter(page, name) {
  return page.getByRole('button', { name, exact: true }).tap();
}

export const scenarios = [
  {
    name: 'results',
    async run({ openApp, capture, t }) {
      const { page, field } = await openSearch({ openApp, t });
      await capture(page, 'search-suggestions');

      await page.getByRole('button', { name: /^Mum,/ }).tap();
      await openFilter(page, t('search:filters.place'));
      await page.getByLabel(t('search:find.place')).fill('o');
      await capture(page, 'search-filter');

      await closeFilter(page, t);
      await field.fill('portugal');
      await page.waitForResponse(/q=portugal/);
      await capture(page, 'search-results');

      await page.getByText(t('selection:select'), { exact: true }).tap();
      await page.getByTestId('photo-cell').nth(1).tap();
      await page.getByTestId('photo-cell').nth(3).tap();
      await capture(page, 'search-selection');

      await field.fill('zebra');
      await page.getByText(t('search:noResults')).waitFor();
      await capture(page, 'search-nothing');
    },
  },
  {
    name: 'counting',
    async run({ openApp, capture, t }) {
      const { page, field } = await openSearch({ openApp, t });
      // No demo search fills a page of the default size.
      await page.route(`**${SEARCH_PATH}?*includeTotalCount*`, route =>
        route.continue({
          url: route
            .request()
            .url()
            .replace(/limit=\d+/, 'limit=12'),
        }),
      );
      await page.route(/limit=1$|cursor=/, () => {});

      await field.fill('portugal');
      await page
        .getByText(t('search:partialCount', { loadedCount: 12 }))
        .waitFor();
      await capture(page, 'search-counting', { isLoading: true });
    },
  },
  {
    name: 'unavailable',
    library: 'empty',
    async run({ server, openApp, capture, t }) {
      const { app, page, field } = await openSearch({ openApp, t });
      await capture(page, 'search-empty-library');

      await openFilter(page, t('search:filters.camera'));
      await capture(page, 'search-filter-empty');
      await closeFilter(page, t);

      server.faults.set({ kind: 'failed', path: SEARCH_PATH });
      await field.fill('porto');
      await page.getByText(t('common:loadFailed')).waitFor();
      await capture(page, 'search-error');

      await app.setAirplaneMode(true);
      await capture(page, 'search-offline');
    },
  },
  {
    name: 'loading',
    library: 'empty',
    async run({ server, openApp, capture, t }) {
      server.faults.set({
        kind: 'slow',
        path: SEARCH_PATH,
        delayMs: SLOW_RESPONSE_MS,
      });
      const { page, field } = await openSearch({ openApp, t });
      await capture(page, 'search-suggestions-loading', { isLoading: true });

      await field.fill('porto');
      await page.getByTestId('photo-grid').waitFor();
      await capture(page, 'search-loading', { isLoading: true });
    },
  },
];

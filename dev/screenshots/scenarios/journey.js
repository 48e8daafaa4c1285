const ALBUM_TITLES_BY_CAPTURE = {
  'coastal-drive': 'Coast 2023',
  'inland-trip': 'Across the Alps by train',
  'island-ferry': 'Island hopping',
  'pacific-flight': 'Over the Pacific',
  'round-trip': 'Highland loop',
  walk: 'Picos on foot',
  'single-stop': 'The weekend when Grandpa',
  'no-journey': 'Present ideas',
};

const LONG_PLACE = {
  placeName: 'Saint-Rémy-de-Provence',
  placeLat: 43.79,
  placeLon: 4.83,
};

// Exceeds the staleTime of the app's queries.
const CLOCK_ADVANCE_MS = 60_000;

function getMapButton(page) {
  return page
    .getByRole('button')
    .filter({ has: page.getByTestId('route-map') });
}

/** Opens the full-screen map, which then requests its stale album again. */
async function openStaleMap(page) {
  await page.clock.setSystemTime(Date.now() + CLOCK_ADVANCE_MS);
  await getMapButton(page).tap();
}

export const scenarios = [
  ...Object.entries(ALBUM_TITLES_BY_CAPTURE).map(([name, title]) => ({
    name: `map-${name}`,
    async run({ openApp, capture }) {
      const app = await openApp({ username: 'mum' });
      await app.openAlbum(title);
      await capture(app.page, `journey-${name}`);
    },
  })),
  {
    name: 'add-prompt',
    library: 'empty',
    async run({ server, openApp, capture }) {
      await server.callApi('mum', 'POST', '/albums', { title: 'Next summer' });
      const app = await openApp({ username: 'mum' });
      await app.openAlbum('Next summer');
      await capture(app.page, 'journey-add-prompt');
    },
  },
  {
    name: 'long-place',
    library: 'empty',
    async run({ server, openApp, capture }) {
      const title = 'Two weeks with the cousins in the south of France';
      await server.callApi('mum', 'POST', '/albums', { title, ...LONG_PLACE });
      const app = await openApp({ username: 'mum' });
      await app.openAlbum(title);
      await capture(app.page, 'journey-long-place');

      await getMapButton(app.page).tap();
      await capture(app.page, 'journey-full-screen-place');
    },
  },
  {
    name: 'place-removed',
    library: 'empty',
    async run({ server, openApp, capture, t }) {
      const { id } = await server.callApi('mum', 'POST', '/albums', {
        title: 'Next summer',
        ...LONG_PLACE,
      });
      const app = await openApp({ username: 'mum' });
      await app.openAlbum('Next summer');
      await app.page.getByTestId('route-map').waitFor();
      await server.callApi('mum', 'PATCH', `/albums/${id}`, {
        placeName: null,
        placeLat: null,
        placeLon: null,
      });
      await openStaleMap(app.page);
      await app.page.getByText(t('journey:noMap.title')).waitFor();
      await capture(app.page, 'journey-no-map');
    },
  },
  {
    name: 'album-deleted',
    async run({ server, openApp, capture, t }) {
      const { id } = await server.findAlbum('mum', 'Coast 2023');
      const app = await openApp({ username: 'mum' });
      await app.openAlbum('Coast 2023');
      await app.page.getByTestId('route-map').waitFor();
      await server.callApi('mum', 'DELETE', `/albums/${id}`);
      await openStaleMap(app.page);
      await app.page
        .getByRole('heading', { name: t('album:gone.title') })
        .waitFor();
      await capture(app.page, 'journey-album-gone');
    },
  },
  {
    name: 'failed-tiles',
    async run({ server, openApp, capture }) {
      server.faults.set({ kind: 'failed', path: '/api/v1/tiles/' });
      const app = await openApp({ username: 'mum' });
      await app.openAlbum('Coast 2023');
      await capture(app.page, 'journey-failed-tiles');
    },
  },
  {
    name: 'full-screen',
    async run({ openApp, capture, t }) {
      const app = await openApp({ username: 'mum' });
      const { page } = app;
      await app.openAlbum('Coast 2023');
      await getMapButton(page).tap();
      await capture(page, 'journey-full-screen');

      const name = t('journey:stop', { number: 2, name: 'Nazaré' });
      await page.getByRole('button', { name }).tap();
      await capture(page, 'journey-full-screen-stop');

      await app.setAirplaneMode(true);
      await capture(page, 'journey-full-screen-offline');
    },
  },
  {
    name: 'full-screen-pacific',
    async run({ openApp, capture }) {
      const app = await openApp({ username: 'mum' });
      await app.openAlbum('Over the Pacific');
      await getMapButton(app.page).tap();
      await capture(app.page, 'journey-full-screen-pacific');
    },
  },
];

const LONG_PEOPLE_NAMES = [
  'Mum',
  'Great-aunt Maria da Conceição Albuquerque de Vasconcelos',
  'Leo',
  'Aunt Zoë',
];

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getPoint(page, xFraction, yFraction) {
  const { width, height } = page.viewportSize();
  return { x: width * xFraction, y: height * yFraction };
}

/** Taps the photo, and waits until the controls are in `expectedState`. */
async function toggleControls(page, expectedState) {
  const { x, y } = getPoint(page, 0.4, 0.3);
  await page.touchscreen.tap(x, y);
  await page.getByRole('slider').waitFor({ state: expectedState });
}

async function openItem(app, index) {
  const cells = app.page.getByTestId('photo-cell');
  await app.scrollTo(cells.nth(index));
  await cells.nth(index).tap();
  await app.page.getByRole('slider').waitFor();
}

function swipeToNext({ page, gestures }) {
  return gestures.swipe({
    from: getPoint(page, 0.8, 0.3),
    to: getPoint(page, 0.2, 0.3),
  });
}

async function listCoastPhotos(server) {
  const album = await server.findAlbum('mum', 'Coast 2023');
  const path = `/albums/${album.id}/photos`;
  return (await server.callApi('mum', 'GET', path)).photos;
}

async function openFirstVideo(app, server) {
  const photos = await listCoastPhotos(server);
  await app.openAlbum('Coast 2023');
  await openItem(
    app,
    photos.findIndex(({ kind }) => kind === 'video'),
  );
}

/**
 * Reports videos as having no rendition until `page.unrouteAll`. The demo
 * library's videos are already converted.
 */
function simulateMissingRendition(page, { hasFailed }) {
  return page.route(/\/photos(\?|\/[\w-]+$)/, async route => {
    const response = await route.fetch();
    const body = (await response.text())
      .replaceAll('"isDisplayReady":true', '"isDisplayReady":false')
      .replace(
        '"hasRenditionFailed":false',
        `"hasRenditionFailed":${hasFailed}`,
      );
    await route.fulfill({ response, body });
  });
}

export const scenarios = [
  {
    name: 'photo',
    async run({ server, openApp, capture, t }) {
      const app = await openApp({ username: 'mum' });
      const { page, gestures } = app;
      await app.openAlbum('Coast 2023');
      await openItem(app, 1);
      await capture(page, 'viewer');

      await toggleControls(page, 'hidden');
      await capture(page, 'viewer-controls-hidden');

      await toggleControls(page, 'visible');
      await gestures.pinch({
        center: getPoint(page, 0.5, 0.5),
        startDistance: 80,
        endDistance: 240,
      });
      await capture(page, 'viewer-zoomed');

      await getButton(page, t('viewer:info.title')).tap();
      await capture(page, 'viewer-info');

      await getButton(page, t('viewer:cover.make')).tap();
      const toast = page.getByText(t('viewer:cover.saved'));
      await toast.waitFor();
      await capture(page, 'viewer-toast');
      await toast.waitFor({ state: 'detached' });

      await getButton(page, t('viewer:date.edit')).tap();
      await capture(page, 'viewer-date-editor');

      await page.getByRole('textbox').fill('25:00');
      await getButton(page, t('common:save')).tap();
      await capture(page, 'viewer-date-editor-invalid');
      await getButton(page, t('common:close')).last().tap();
      await getButton(page, t('common:discard.confirm')).tap();

      await getButton(page, t('common:delete')).tap();
      await capture(page, 'viewer-delete');
      await getButton(page, t('common:cancel')).tap();

      server.faults.set({
        kind: 'slow',
        path: /\/(display|original)/,
        delayMs: 12_000,
      });
      await getButton(page, t('viewer:saveOriginal')).tap();
      await capture(page, 'viewer-saving', { isLoading: true });
      await getButton(page, t('common:cancel')).tap();

      await getButton(page, t('viewer:share.action')).tap();
      await capture(page, 'viewer-sharing', { isLoading: true });
      await getButton(page, t('common:cancel')).tap();

      await app.setAirplaneMode(true);
      await capture(page, 'viewer-offline');
    },
  },
  {
    name: 'scan',
    async run({ server, openApp, capture, t }) {
      server.faults.set({ kind: 'dropped', path: '/display' });
      const app = await openApp({ username: 'mum' });
      const { page } = app;
      await app.openAlbum('From the attic');
      await openItem(app, 0);
      await getButton(page, t('common:retry')).waitFor();
      await capture(page, 'viewer-failed');

      server.faults.clear();
      await getButton(page, t('common:retry')).tap();
      await getButton(page, t('viewer:info.title')).tap();
      await capture(page, 'viewer-info-minimal');
    },
  },
  {
    name: 'long-details',
    async run({ server, openApp, capture, t }) {
      const photos = await listCoastPhotos(server);
      const index = photos.findIndex(photo => photo.uploaderName !== 'Mum');
      await server.callApi('mum', 'PATCH', `/photos/${photos[index].id}`, {
        people: LONG_PEOPLE_NAMES,
      });
      const app = await openApp({ username: 'mum' });
      const { page } = app;
      await app.openAlbum('Coast 2023');
      await openItem(app, index);
      await getButton(page, t('viewer:info.title')).tap();
      await app.scrollTo(getButton(page, t('viewer:info.removeFromAlbum')));
      await capture(page, 'viewer-info-scrolled');
    },
  },
  {
    name: 'video',
    async run({ server, openApp, capture, t }) {
      const album = await server.findAlbum('mum', 'Coast 2023');
      const path = `/albums/${album.id}/photos`;
      const { photos } = await server.callApi('mum', 'GET', path);
      for (const photo of photos.filter(({ kind }) => kind === 'image')) {
        await server.callApi('mum', 'DELETE', `${path}/${photo.id}`);
      }
      const app = await openApp({ username: 'mum' });
      const { page } = app;
      await app.openAlbum('Coast 2023');
      await getButton(page, t('album:slideshow')).tap();
      await capture(page, 'slideshow-only-videos');
      await getButton(page, t('viewer:slideshow.back')).tap();

      await openItem(app, 0);
      await capture(page, 'viewer-video-portrait');

      await swipeToNext(app);
      await capture(page, 'viewer-video-landscape');
    },
  },
  {
    name: 'video-unavailable',
    async run({ server, openApp, capture, t }) {
      server.faults.set({ kind: 'dropped', path: /\/(display|original)/ });
      const app = await openApp({ username: 'mum' });
      const { page } = app;
      await simulateMissingRendition(page, { hasFailed: false });
      await openFirstVideo(app, server);
      await page.getByText(t('viewer:video.processing')).waitFor();
      await capture(page, 'viewer-video-processing');

      await page.unrouteAll({ behavior: 'wait' });
      await page.getByText(t('viewer:video.failed')).waitFor();
      await capture(page, 'viewer-video-failed');

      await app.setAirplaneMode(true);
      await capture(page, 'viewer-video-offline');
    },
  },
  {
    name: 'video-conversion-failed',
    async run({ server, openApp, capture, t }) {
      server.faults.set({ kind: 'dropped', path: '/original' });
      const app = await openApp({ username: 'mum' });
      const { page } = app;
      await simulateMissingRendition(page, { hasFailed: true });
      await openFirstVideo(app, server);
      await page.getByText(t('errors:messages.RENDITION_FAILED')).waitFor();
      await capture(page, 'viewer-video-conversion-failed');
    },
  },
];

import { createVideo } from '../../../server/test/support/mediaFixtures.js';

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

async function createVideoAlbum(server) {
  const album = await server.callApi('mum', 'POST', '/albums', {
    title: 'Clips',
  });
  await server.addFile({
    username: 'mum',
    albumId: album.id,
    content: await createVideo({ width: 360, height: 640 }),
    fileName: 'VID_0001.mp4',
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
      await gestures.doubleTap(getPoint(page, 0.5, 0.5));
      await capture(page, 'viewer-zoomed');

      await gestures.doubleTap(getPoint(page, 0.5, 0.5));
      await app.waitUntilIdle();
      await getButton(page, t('viewer:info.title')).tap();
      await capture(page, 'viewer-info');

      await getButton(page, t('viewer:cover.make')).tap();
      await page.getByText(t('viewer:cover.saved')).waitFor();
      await capture(page, 'viewer-toast');

      await getButton(page, t('viewer:date.edit')).tap();
      await capture(page, 'viewer-date-editor');
      await getButton(page, t('common:close')).last().tap();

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
      await capture(page, 'viewer-info-few-facts');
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
    library: 'empty',
    async run({ server, openApp, capture, t }) {
      await createVideoAlbum(server);
      server.faults.set({ kind: 'dropped', path: /\/(display|original)/ });
      const app = await openApp({ username: 'mum' });
      const { page } = app;
      // The worker finishes a short video before any screen could show it.
      await page.route(/\/photos(\?|\/[\w-]+$)/, async route => {
        const response = await route.fetch();
        const body = (await response.text()).replace(
          '"isDisplayReady":true',
          '"isDisplayReady":false',
        );
        await route.fulfill({ response, body });
      });
      await app.openAlbum('Clips');
      await openItem(app, 0);
      await page.getByText(t('viewer:video.processing')).waitFor();
      await capture(page, 'viewer-video-processing');

      await page.unrouteAll({ behavior: 'wait' });
      await page.getByText(t('viewer:video.failed')).waitFor();
      await capture(page, 'viewer-video-failed');
    },
  },
  {
    name: 'slideshow',
    async run({ openApp, capture, t }) {
      const app = await openApp({ username: 'mum' });
      const { page } = app;
      const slides = page.getByTestId('shown-slide');
      await app.openAlbum('Coast 2023');
      await getButton(page, t('album:slideshow')).tap();
      await slides.waitFor();
      // Waiting for requests can outlast the first slide.
      await capture(page, 'slideshow-first', { isLoading: true });

      await slides.nth(1).waitFor();
      await capture(page, 'slideshow-playing');

      await getButton(page, t('viewer:slideshow.pause')).tap();
      await capture(page, 'slideshow-paused');

      // No screenshot is fast enough to catch a running crossfade.
      await slides.last().evaluate(slide => {
        slide.style.opacity = 0.5;
      });
      await capture(page, 'slideshow-crossfade');
    },
  },
  {
    name: 'slideshow-one-photo',
    async run({ openApp, capture, t }) {
      const app = await openApp({ username: 'mum' });
      await app.openAlbum('Present ideas');
      await getButton(app.page, t('album:slideshow')).tap();
      await capture(app.page, 'slideshow-one-photo');
    },
  },
];

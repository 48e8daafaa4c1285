async function openSlideshow({ openApp, t }, albumTitle) {
  const app = await openApp({ username: 'mum' });
  await app.openAlbum(albumTitle);
  await app.page.getByRole('button', { name: t('album:slideshow') }).tap();
  return app;
}

export const scenarios = [
  {
    name: 'playing',
    async run(tools) {
      const { capture, t } = tools;
      const { page } = await openSlideshow(tools, 'Coast 2023');
      const slides = page.getByTestId('shown-slide');
      await slides.waitFor();
      // Waiting for requests can outlast the first slide.
      await capture(page, 'slideshow-first', { isLoading: true });

      await slides.nth(1).waitFor();
      await capture(page, 'slideshow-playing');

      await page
        .getByRole('button', { name: t('viewer:slideshow.pause') })
        .tap();
      await capture(page, 'slideshow-paused');

      // No screenshot is fast enough to catch a running crossfade.
      await slides.last().evaluate(slide => {
        slide.style.opacity = 0.5;
      });
      await capture(page, 'slideshow-crossfade');
    },
  },
  {
    name: 'one-photo',
    async run(tools) {
      const { page } = await openSlideshow(tools, 'Present ideas');
      await tools.capture(page, 'slideshow-one-photo');
    },
  },
  {
    name: 'long-title',
    async run(tools) {
      const { server, capture, t } = tools;
      server.faults.set({ kind: 'slow', path: '/display', delayMs: 60_000 });
      const { page } = await openSlideshow(tools, 'The weekend when Grandpa');
      await capture(page, 'slideshow-loading', { isLoading: true });

      await page
        .getByRole('button', { name: t('viewer:slideshow.pause') })
        .tap();
      server.faults.clear();
      await page.getByTestId('shown-slide').waitFor();
      await capture(page, 'slideshow-long-title');
    },
  },
  {
    name: 'list-failed',
    async run(tools) {
      const { server, capture, t } = tools;
      server.faults.set({ kind: 'failed', path: '/photos?' });
      const { page } = await openSlideshow(tools, 'Coast 2023');
      await page.getByRole('button', { name: t('common:close') }).waitFor();
      await capture(page, 'slideshow-list-failed');
    },
  },
  {
    name: 'failed',
    async run(tools) {
      const { server, capture, t } = tools;
      server.faults.set({ kind: 'failed', path: /\/(display|thumbnail)/ });
      const app = await openSlideshow(tools, 'Present ideas');
      await app.page.getByText(t('viewer:slideshow.failedTitle')).waitFor();
      await capture(app.page, 'slideshow-failed');

      await app.setAirplaneMode(true);
      await capture(app.page, 'slideshow-offline');
    },
  },
];

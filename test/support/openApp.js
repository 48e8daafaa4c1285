import { createDeviceControls } from './deviceControls.js';
import { createGestures } from './gestures.js';
import { waitForQuietDom, waitUntilIdle } from './pageActivity.js';
import { waitUntil } from './waitUntil.js';

/** Returns what the app stores once `username` has signed in to `server`. */
async function createSessionEntries(server, username, baseUrl) {
  const { siteName, ssoEnabled, version } = await server.callApi(
    username,
    'GET',
    '/info',
  );
  return {
    'keyValue:server': { baseUrl, siteName, ssoEnabled, version },
    'secure:session': { ...(await server.signIn(username)), baseUrl },
  };
}

function storeOnFirstLaunch(page, previewUrl, entries) {
  return page.addInitScript(
    ([url, valuesByKey]) => {
      if (location.href === url && localStorage.length === 0) {
        for (const [key, value] of Object.entries(valuesByKey)) {
          localStorage.setItem(key, JSON.stringify(value));
        }
      }
    },
    [previewUrl, entries],
  );
}

function recordRequestedUrls(page, previewUrl) {
  const requestedUrls = [];
  page.context().on('request', request => {
    const url = request.url();
    if (!url.startsWith(previewUrl) && !/^(blob|data):/.test(url)) {
      requestedUrls.push(url);
    }
  });
  return requestedUrls;
}

async function loadApp(page, previewUrl) {
  await page.goto(previewUrl);
  await page.locator('#splash-screen').waitFor({ state: 'hidden' });
}

/** Scrolls down until a virtualised list has rendered `locator`. */
async function scrollTo(page, locator) {
  const { width, height } = page.viewportSize();
  await waitUntil(async () => {
    await waitForQuietDom(page);
    if ((await locator.count()) > 0) {
      return true;
    }
    await page.mouse.move(width / 2, height * 0.6);
    await page.mouse.wheel(0, height * 0.7);
    return false;
  });
  await locator
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

/**
 * Loads the preview in `page`, signed in if `username` is given. `baseUrl` is
 * the address of a proxy in front of `server`.
 */
export async function openApp(
  page,
  {
    previewUrl,
    server,
    variant,
    username,
    deviceSettings,
    baseUrl = server.baseUrl,
  },
) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets: variant.safeAreaInsets,
  });
  await storeOnFirstLaunch(page, previewUrl, {
    'device:settings': { fontScale: variant.fontScale, ...deviceSettings },
    ...(username && (await createSessionEntries(server, username, baseUrl))),
  });
  const requestedUrls = recordRequestedUrls(page, previewUrl);
  await loadApp(page, previewUrl);

  return {
    ...createDeviceControls(page, server.baseUrl),
    gestures: createGestures(cdpSession),
    page,
    requestedUrls,
    openTab: name => page.getByRole('tab', { name }).tap(),
    restart: () => loadApp(page, previewUrl),
    scrollTo: locator => scrollTo(page, locator),
    waitUntilIdle: () => waitUntilIdle(page),

    async openAlbum(title) {
      const cards = page.getByRole('button', { name: /#\s?\d/ });
      await cards.first().waitFor();
      const card = cards.and(page.getByRole('button', { name: title }));
      await scrollTo(page, card);
      await card.first().tap();
    },
  };
}

import { createProfile } from './browser.js';
import { startLibraryServer } from './libraryServer.js';
import { openApp } from './openApp.js';
import { trackRequests } from './pageActivity.js';
import { VARIANTS } from './variants.js';

const DEFAULT_FONT_SIZE = 16;

/** Sets the browser's text size, which the `rem` lengths of a web page follow. */
async function setFontScale(page, fontScale) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale },
  });
}

/**
 * Starts a server on a fresh copy of `library` for one test or scenario. Each
 * app and page that it opens has its own browser profile.
 */
export async function startEnvironment({
  browser,
  previewUrl,
  variantName,
  language,
  colorScheme,
  library,
  hasSso,
  hasPathPrefix,
}) {
  const variant = VARIANTS[variantName];
  const server = await startLibraryServer({ library, hasSso, hasPathPrefix });
  const pages = [];
  const pageErrors = [];

  async function createPage() {
    const profile = await createProfile(browser, {
      variant,
      language,
      colorScheme,
      onError: error => pageErrors.push(error),
    });
    profile.on('page', trackRequests);
    const page = await profile.newPage();
    pages.push(page);
    return page;
  }

  return {
    server,
    pageErrors,
    listPages: () => pages.filter(page => !page.isClosed()),

    openApp: async options =>
      openApp(await createPage(), { ...options, previewUrl, server, variant }),

    async openPage(url) {
      const page = await createPage();
      await setFontScale(page, variant.fontScale);
      await page.goto(url);
      return page;
    },

    async close() {
      await Promise.all(pages.map(page => page.context().close()));
      await server.close();
    },
  };
}

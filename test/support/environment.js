import { createProfile } from './browser.js';
import { startLibraryServer } from './libraryServer.js';
import { openApp } from './openApp.js';
import { trackRequests } from './pageActivity.js';
import { VARIANTS } from './variants.js';

/**
 * Starts a server on a fresh copy of `library` for one test or scenario. Each
 * app and page that it opens has its own browser profile.
 */
export async function startEnvironment({
  browser,
  previewUrl,
  variantName,
  language,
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
      await page.goto(url);
      return page;
    },

    async close() {
      await Promise.all(pages.map(page => page.context().close()));
      await server.close();
    },
  };
}

import path from 'node:path';
import { startEnvironment } from '../../test/support/environment.js';
import {
  waitForQuietDom,
  waitUntilIdle,
} from '../../test/support/pageActivity.js';
import { createTranslator } from '../../test/support/translator.js';

/** Runs in the page: keeps the layout for its height when the viewport grows. */
function freezeHeightQueries() {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  for (const { media } of rules) {
    if (media?.mediaText.includes('height')) {
      media.mediaText = window.matchMedia(media.mediaText).matches
        ? 'all'
        : 'not all';
    }
  }
}

// Playwright's fullPage option leaves fixed bars in the middle of the image,
// and resets the text size of the variant.
async function takeFullPageScreenshot(page, imagePath) {
  await page.evaluate(freezeHeightQueries);
  const viewport = page.viewportSize();
  const height = await page.evaluate(
    () => document.documentElement.scrollHeight,
  );
  await page.setViewportSize({ ...viewport, height });
  await page.screenshot({ path: imagePath });
  await page.setViewportSize(viewport);
}

/** Runs `scenario` on one device, and returns `{ imagePaths, errors }`. */
export async function runScenario(
  scenario,
  { browser, previewUrl, variantName, schemes, language, outputDirectory },
) {
  const imagePaths = [];
  const getImagePath = (...nameParts) =>
    path.join(outputDirectory, `${nameParts.filter(Boolean).join('.')}.png`);
  const languageSuffix = language.startsWith('en') ? null : language;

  async function capture(page, name, { isLoading, fullPage } = {}) {
    const waitForPage = isLoading ? waitForQuietDom : waitUntilIdle;
    for (const colorScheme of schemes) {
      const imagePath = getImagePath(
        name,
        variantName,
        colorScheme,
        languageSuffix,
      );
      await page.emulateMedia({ colorScheme });
      await waitForPage(page);
      if (fullPage) {
        await takeFullPageScreenshot(page, imagePath);
      } else {
        await page.screenshot({ path: imagePath });
      }
      imagePaths.push(imagePath);
    }
    await page.emulateMedia({ colorScheme: schemes[0] });
  }

  const { server, openApp, openPage, listPages, pageErrors, close } =
    await startEnvironment({
      browser,
      previewUrl,
      variantName,
      language,
      colorScheme: schemes[0],
      library: scenario.library ?? 'demo',
      hasSso: scenario.hasSso,
    });
  const errors = [];
  try {
    const t = await createTranslator(language);
    await scenario.run({ server, openApp, openPage, capture, t });
  } catch (error) {
    errors.push(error);
  }
  errors.unshift(...pageErrors);

  try {
    if (errors.length > 0) {
      const failureName = `FAILED-${scenario.id.replaceAll('/', '-')}`;
      await listPages()
        .at(-1)
        ?.screenshot({ path: getImagePath(failureName, variantName) });
    }
  } finally {
    await close();
  }
  return { imagePaths, errors };
}

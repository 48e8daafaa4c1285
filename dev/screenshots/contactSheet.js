import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { writeFile } from 'node:fs/promises';

const SHEET_WIDTH = 2000;
const IMAGE_HEIGHT = 660;

const STYLESHEET = `
  body { display: flex; flex-wrap: wrap; gap: 12px; margin: 12px; background: #d9d9d4; font: 13px sans-serif }
  figure { margin: 0; width: min-content; overflow-wrap: anywhere }
  img { display: block; max-height: ${IMAGE_HEIGHT}px; max-width: 800px }`;

function renderFigure(imagePath) {
  const fileName = path.basename(imagePath);
  return `<figure><img src="${encodeURIComponent(fileName)}"><figcaption>${path.parse(fileName).name}</figcaption></figure>`;
}

/** Writes contact-sheet.html and contact-sheet.png, and returns the latter. */
export async function writeContactSheet(browser, outputDirectory, imagePaths) {
  const htmlPath = path.join(outputDirectory, 'contact-sheet.html');
  const sheetPath = path.join(outputDirectory, 'contact-sheet.png');
  await writeFile(
    htmlPath,
    `<!doctype html><meta charset="utf-8"><style>${STYLESHEET}</style>${imagePaths.map(renderFigure).join('')}`,
  );
  const page = await browser.newPage({
    viewport: { width: SHEET_WIDTH, height: 100 },
  });
  await page.goto(pathToFileURL(htmlPath).href);
  await page.screenshot({ path: sheetPath, fullPage: true });
  await page.close();
  return sheetPath;
}

import { waitUntil } from './waitUntil.js';

const QUIET_DURATION_MS = 200;
// A looping animation, such as a skeleton's, never lets the DOM become quiet.
const MAX_ANIMATION_DURATION_MS = 2000;

const pendingRequestsByPage = new WeakMap();

export function trackRequests(page) {
  const pendingRequests = new Set();
  pendingRequestsByPage.set(page, pendingRequests);
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  // Chromium reports no end for the requests of a replaced document.
  page.on('framenavigated', () => pendingRequests.clear());
}

/** Waits until the DOM has not changed for QUIET_DURATION_MS. */
export function waitForQuietDom(page) {
  return page.evaluate(
    ([quietDurationMs, maxDurationMs]) =>
      new Promise(resolve => {
        const startTime = performance.now();
        let changeTime = startTime;
        const observer = new MutationObserver(() => {
          changeTime = performance.now();
        });
        observer.observe(document, {
          attributes: true,
          characterData: true,
          childList: true,
          subtree: true,
        });
        requestAnimationFrame(function checkFrame(time) {
          if (
            time - changeTime < quietDurationMs &&
            time - startTime < maxDurationMs
          ) {
            requestAnimationFrame(checkFrame);
          } else {
            observer.disconnect();
            resolve();
          }
        });
      }),
    [QUIET_DURATION_MS, MAX_ANIMATION_DURATION_MS],
  );
}

async function isPageLoading(page) {
  // A media element holds its request open while it has enough buffered.
  const hasPendingRequest = [...pendingRequestsByPage.get(page)].some(
    request => request.resourceType() !== 'media',
  );
  return (
    hasPendingRequest || (await page.locator('[data-loading=true]').count()) > 0
  );
}

/** Waits for requests, images and animations on a page of `trackRequests`. */
export async function waitUntilIdle(page) {
  await waitUntil(async () => {
    await waitForQuietDom(page);
    return !(await isPageLoading(page));
  });
  await waitForQuietDom(page);
}

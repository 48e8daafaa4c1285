import { waitUntil } from './waitUntil.js';

// 200 ms at 60 Hz. A page that gets no CPU time is unchanged too, but draws no
// frames.
const QUIET_FRAME_COUNT = 12;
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

/** Waits until the DOM has not changed for QUIET_FRAME_COUNT frames. */
export function waitForQuietDom(page) {
  return page.evaluate(
    ([quietFrameCount, maxDurationMs]) =>
      new Promise(resolve => {
        const endTime = performance.now() + maxDurationMs;
        let remainingFrameCount = quietFrameCount;
        const observer = new MutationObserver(() => {
          remainingFrameCount = quietFrameCount;
        });
        observer.observe(document, {
          attributes: true,
          characterData: true,
          childList: true,
          subtree: true,
        });
        requestAnimationFrame(function checkFrame(time) {
          remainingFrameCount -= 1;
          if (remainingFrameCount > 0 && time < endTime) {
            requestAnimationFrame(checkFrame);
          } else {
            observer.disconnect();
            resolve();
          }
        });
      }),
    [QUIET_FRAME_COUNT, MAX_ANIMATION_DURATION_MS],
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

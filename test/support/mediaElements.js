import { waitUntil } from './waitUntil.js';

/** Waits until an image inside `scope` has decoded the URL that ends in `path`. */
export function waitUntilImageLoads(scope, path) {
  const images = scope.locator(`[data-uri$="${path}"] img`);
  return waitUntil(() =>
    images.evaluateAll(elements =>
      elements.some(element => element.naturalWidth > 0),
    ),
  );
}

export function waitUntilVideoPlays(page) {
  const video = page.locator('video');
  return waitUntil(() => video.evaluate(element => element.currentTime > 0));
}

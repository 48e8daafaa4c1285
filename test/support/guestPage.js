/** Submits the form by keyboard, and returns the status of the resulting page. */
export async function submitGuestPassword(page, password) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  const [response] = await Promise.all([
    page.waitForResponse(
      candidate =>
        candidate.request().isNavigationRequest() && candidate.status() !== 303,
    ),
    page.waitForEvent('load'),
    page.keyboard.press('Enter'),
  ]);
  return response.status();
}

/** Blocks inside the browser, which costs less than a route for each image. */
export async function blockPhotos(page) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Network.enable');
  await cdpSession.send('Network.setBlockedURLs', { urls: ['*/s/*/photos/*'] });
}

export function getCells(page) {
  // A query by role would compute the name of each of hundreds of links.
  return page.locator('.cell');
}

export function getSlide(page, photo) {
  return page.getByRole('dialog').locator(`img[src*="${photo.id}"]`);
}

export async function openViewer(page, cell) {
  await cell.press('Enter');
  // PhotoSwipe adds the adjacent slides when its opening animation has ended.
  await page.locator('.pswp__item:visible').nth(2).waitFor();
}

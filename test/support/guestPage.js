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

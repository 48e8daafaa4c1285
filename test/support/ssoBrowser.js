/** Taps SSO on Sign In, and returns the popup once it shows the provider. */
export async function openSsoBrowser(page) {
  // With a session cookie, the provider would skip its login page.
  await page.context().clearCookies();
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'SSO' }).tap(),
  ]);
  await popup.getByRole('button', { name: 'Deny' }).waitFor();
  return popup;
}

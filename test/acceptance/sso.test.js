import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startHarness } from '../support/harness.js';
import { openSsoBrowser } from '../support/ssoBrowser.js';

// The subtests share one app, and each leaves it on Sign In. The path prefix
// is the stricter of the two setups.
test('single sign-on from the app, behind a path prefix', async t => {
  const { server, openApp } = await startHarness(t, {
    hasSso: true,
    hasPathPrefix: true,
  });
  const { page, openTab } = await openApp();
  await page.getByLabel('Server address').fill(server.baseUrl);
  await page.getByRole('button', { name: 'Connect' }).tap();

  async function answerProvider(buttonName) {
    const popup = await openSsoBrowser(page);
    await popup.getByRole('button', { name: buttonName }).click();
  }

  function readAlert() {
    return page.getByRole('alert').innerText();
  }

  await t.test('says that closing the browser cancelled it', async () => {
    const popup = await openSsoBrowser(page);

    await popup.close();

    assert.match(await readAlert(), /^Sign-in cancelled/);
  });

  await t.test('says that the provider denied access', async () => {
    await answerProvider('Deny');

    assert.match(await readAlert(), /^Access denied/);
  });

  await t.test('says that an unknown identity needs approval', async () => {
    await answerProvider('Continue as Cousin Léa');

    assert.match(await readAlert(), /^Waiting for approval/);
  });

  await t.test('opens Albums as the linked member', async subtest => {
    subtest.after(async () => {
      const signOutButton = page.getByRole('button', { name: 'Sign out' });
      await signOutButton.tap();
      await page.getByRole('alertdialog').locator(signOutButton).tap();
    });

    await answerProvider('Continue as Dad');

    await page.getByText('No albums yet').waitFor();
    await openTab('Settings');
    await page.getByText('Dad', { exact: true }).waitFor();
  });

  await t.test('says that a stopped provider is unavailable', async () => {
    await server.provider.close();

    await page.getByRole('button', { name: 'SSO' }).tap();

    assert.match(await readAlert(), /^Single sign-on is unavailable/);
  });
});

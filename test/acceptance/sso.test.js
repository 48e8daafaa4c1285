import { test } from 'node:test';
import { SITE_NAME } from '../../dev/demo/members.js';
import { connectToServer, signOut } from '../support/appActions.js';
import { startHarness } from '../support/harness.js';
import { openSsoBrowser } from '../support/ssoBrowser.js';

// The subtests share one app, and each leaves it on Sign In. The path prefix
// is the stricter of the two setups.
test('single sign-on from the app, behind a path prefix', async t => {
  const { server, openApp } = await startHarness(t, {
    hasSso: true,
    hasPathPrefix: true,
  });
  const app = await openApp();
  const { page } = app;
  await connectToServer(page, server.baseUrl);
  await page.getByRole('heading', { name: SITE_NAME }).waitFor();

  async function answerProvider(buttonName) {
    const popup = await openSsoBrowser(page);
    await popup.getByRole('button', { name: buttonName }).click();
  }

  function waitForAlert(textPattern) {
    return page.getByRole('alert').filter({ hasText: textPattern }).waitFor();
  }

  await t.test('says that closing the browser cancelled it', async () => {
    const popup = await openSsoBrowser(page);

    await popup.close();

    await waitForAlert(/^Sign-in cancelled/);
  });

  await t.test('says that the provider denied access', async () => {
    await answerProvider('Deny');

    await waitForAlert(/^Access denied/);
  });

  await t.test('says that an unknown identity needs approval', async () => {
    await answerProvider('Continue as Cousin Léa');

    await waitForAlert(/^Waiting for approval/);
  });

  await t.test('opens Albums as the linked member', async subtest => {
    subtest.after(() => signOut(app));

    await answerProvider('Continue as Dad');

    await page.getByText('No albums yet').waitFor();
    await app.openTab('Settings');
    await page.getByText('Dad', { exact: true }).waitFor();
  });

  // Last, because the provider does not start again.
  await t.test('says that a stopped provider is unavailable', async () => {
    await server.provider.close();

    await page.getByRole('button', { name: 'SSO' }).tap();

    await waitForAlert(/^Single sign-on is unavailable/);
  });
});

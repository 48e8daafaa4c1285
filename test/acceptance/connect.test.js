import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SITE_NAME } from '../../dev/demo/members.js';
import { findFreePort } from '../../dev/ports.js';
import { startHarness } from '../support/harness.js';

async function connectTo(page, address) {
  await page.getByRole('textbox', { name: 'Server address' }).fill(address);
  await page.getByRole('button', { name: 'Connect' }).tap();
}

for (const [suffix, hasPathPrefix] of [
  ['', false],
  [', behind a path prefix', true],
]) {
  test(`check 1: a fresh install shows the site name and the SSO button${suffix}`, async t => {
    const { server, openApp } = await startHarness(t, {
      hasSso: true,
      hasPathPrefix,
    });
    const { page } = await openApp();

    await connectTo(page, server.baseUrl);
    await page.getByRole('button', { name: 'Sign in' }).waitFor();

    assert.ok(await page.getByRole('heading', { name: SITE_NAME }).isVisible());
    assert.ok(await page.getByRole('button', { name: 'SSO' }).isVisible());
  });
}

test('check 2: an unreachable address shows "Unreachable" and the app stays usable', async t => {
  const { openApp } = await startHarness(t);
  const { page } = await openApp();

  await connectTo(page, `127.0.0.1:${await findFreePort()}`);
  await page.getByText('Unreachable', { exact: true }).waitFor();

  assert.ok(await page.getByRole('button', { name: 'Connect' }).isEnabled());
});

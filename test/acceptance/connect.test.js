import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SITE_NAME } from '../../dev/demo/members.js';
import { findFreePort } from '../../dev/ports.js';
import { connectToServer, getButton } from '../support/appActions.js';
import { startHarness } from '../support/harness.js';

test('check 1: a fresh install shows the site name and the SSO button', async t => {
  const { server, openApp } = await startHarness(t, { hasSso: true });
  const { page } = await openApp();

  await connectToServer(page, server.baseUrl);
  await getButton(page, 'Sign in').waitFor();

  assert.ok(await page.getByRole('heading', { name: SITE_NAME }).isVisible());
  assert.ok(await page.getByRole('button', { name: 'SSO' }).isVisible());
});

test('check 2: an unreachable address shows "Unreachable" and the app stays usable', async t => {
  const { server, openApp } = await startHarness(t);
  const { page } = await openApp();

  await connectToServer(page, `127.0.0.1:${await findFreePort()}`);
  await page.getByText('Unreachable', { exact: true }).waitFor();

  await connectToServer(page, server.baseUrl);
  await page.getByRole('heading', { name: SITE_NAME }).waitFor();
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { recordIdentity } from '../../server/src/sso/identities.js';
import { ADMIN_PASSWORD } from '../../server/test/support/pageClient.js';
import { startPrefixProxy } from '../../server/test/support/prefixProxy.js';
import { createTestServer } from '../../server/test/support/testServer.js';
import { findAccessibilityViolations } from '../support/accessibility.js';
import { launchBrowser } from '../support/browser.js';

const browser = await launchBrowser();
const proxy = await startPrefixProxy();
const server = await createTestServer({
  environment: { PUBLIC_URL: proxy.baseUrl },
});
const directUrl = await server.listen();
proxy.setTarget(directUrl);
await server.addUser({
  username: 'mum',
  password: ADMIN_PASSWORD,
  isAdmin: true,
});

after(async () => {
  await browser.close();
  await proxy.close();
  await server.close();
});

async function openPage(t, options) {
  const page = await browser.newPage(options);
  t.after(() => page.close());
  return page;
}

async function signIn(page, baseUrl = proxy.baseUrl) {
  await page.goto(`${baseUrl}/`);
  await page.getByLabel('Username').fill('mum');
  await page.keyboard.press('Tab');
  await page.keyboard.type(ADMIN_PASSWORD);
  await page.keyboard.press('Enter');
  await page.waitForURL(`${baseUrl}/admin`);
}

test('adds a member behind a path prefix without JavaScript', async t => {
  const page = await openPage(t, { javaScriptEnabled: false });
  await signIn(page);

  await page.getByRole('link', { name: 'Members' }).click();
  await page.getByRole('link', { name: 'Add member' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Grandpa');
  await page.getByLabel('Username').fill('grandpa');
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await page.getByRole('button', { name: 'Add member' }).click();
  await page.getByRole('status').waitFor();

  assert.ok(await page.getByRole('link', { name: 'Grandpa' }).isVisible());
});

test('scopes the session cookie to the administration behind a path prefix', async t => {
  const page = await openPage(t);
  await signIn(page);

  const [{ httpOnly, path, sameSite }] = await page.context().cookies();

  assert.deepEqual(
    { httpOnly, path, sameSite },
    { httpOnly: true, path: '/photos/admin', sameSite: 'Lax' },
  );
});

for (const [accessMode, baseUrl] of [
  ['behind a path prefix', proxy.baseUrl],
  ['without the proxy', directUrl],
]) {
  test(`loads the stylesheet and fonts ${accessMode}`, async t => {
    const page = await openPage(t);
    await signIn(page, baseUrl);

    const fontStatuses = await page.evaluate(async () =>
      [...(await document.fonts.ready)].map(font => font.status),
    );

    assert.deepEqual(fontStatuses, ['loaded', 'loaded', 'loaded']);
  });
}

test('has no accessibility violation on the administration pages at 320 px', async t => {
  const page = await openPage(t, { viewport: { width: 320, height: 568 } });
  await signIn(page);
  const identityId = await recordIdentity(server.db, {
    issuer: 'https://auth.family.test',
    subject: 'cousin',
  });

  const violations = [];
  for (const path of [
    '',
    '/members',
    `/members/${server.member.id}`,
    '/sso',
    `/sso/identities/${identityId}`,
    '/unknown',
  ]) {
    await page.goto(`${proxy.baseUrl}/admin${path}`);
    violations.push(...(await findAccessibilityViolations(page)));
  }

  assert.deepEqual(violations, []);
});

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

/** Signs in by keyboard in a new profile, and returns its page. */
async function openAdministration(baseUrl, pageOptions) {
  const page = await browser.newPage(pageOptions);
  await page.goto(`${baseUrl}/`);
  await page.getByLabel('Username').fill('mum');
  await page.keyboard.press('Tab');
  await page.keyboard.type(ADMIN_PASSWORD);
  await page.keyboard.press('Enter');
  await page.waitForURL(`${baseUrl}/admin`);
  return page;
}

const smallPage = await openAdministration(proxy.baseUrl, {
  viewport: { width: 320, height: 568 },
});

test('adds a member behind a path prefix without JavaScript', async () => {
  const page = await openAdministration(proxy.baseUrl, {
    javaScriptEnabled: false,
  });

  await page.getByRole('link', { name: 'Members' }).click();
  await page.getByRole('link', { name: 'Add member' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Grandpa');
  await page.getByLabel('Username').fill('grandpa');
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await page.getByRole('button', { name: 'Add member' }).click();
  await page.getByRole('status').waitFor();

  assert.ok(await page.getByRole('link', { name: 'Grandpa' }).isVisible());
});

test('scopes the session cookie to the administration behind a path prefix', async () => {
  const [{ httpOnly, path, sameSite }] = await smallPage.context().cookies();

  assert.deepEqual(
    { httpOnly, path, sameSite },
    { httpOnly: true, path: '/photos/admin', sameSite: 'Lax' },
  );
});

for (const [accessMode, openPage] of [
  ['behind a path prefix', () => smallPage],
  ['without the proxy', () => openAdministration(directUrl)],
]) {
  test(`loads the stylesheet and fonts ${accessMode}`, async () => {
    const page = await openPage();

    const fontStatuses = await page.evaluate(async () =>
      [...(await document.fonts.ready)].map(font => font.status),
    );

    assert.deepEqual(fontStatuses, ['loaded', 'loaded', 'loaded']);
  });
}

test('has no accessibility violation on the administration pages at 320 px', async () => {
  const identityId = await recordIdentity(server.db, {
    issuer: 'http://127.0.0.1:1',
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
    await smallPage.goto(`${proxy.baseUrl}/admin${path}`);
    violations.push(...(await findAccessibilityViolations(smallPage)));
  }

  assert.deepEqual(violations, []);
});

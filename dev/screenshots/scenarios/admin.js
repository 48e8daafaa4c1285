import { printSetupLink } from '../../../server/src/admin/setupLink.js';
import { recordIdentity } from '../../../server/src/sso/identities.js';
import { TEST_PASSWORD } from '../../demo/members.js';

const FULL_PAGE = { fullPage: true };

async function submitSignIn(page, password) {
  await page.getByLabel('Username').fill('mum');
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).tap();
}

async function openAdminPage({ server, openPage }, pagePath) {
  const page = await openPage(`${server.baseUrl}/admin`);
  await submitSignIn(page, TEST_PASSWORD);
  await page.waitForURL('**/admin');
  await page.goto(`${server.baseUrl}/admin${pagePath}`);
  return page;
}

async function createSetupUrl({ context, baseUrl }) {
  const messages = [];
  const logger = { warn: message => messages.push(message) };
  await printSetupLink({ ...context, logger }, baseUrl);
  return messages[0].match(/http\S+/)[0];
}

export const scenarios = [
  {
    name: 'setup',
    library: 'new',
    async run({ server, openPage, capture }) {
      const page = await openPage(`${server.baseUrl}/admin`);
      await capture(page, 'admin-before-setup', FULL_PAGE);
      await page.goto(await createSetupUrl(server));
      await capture(page, 'admin-setup', FULL_PAGE);
    },
  },
  {
    name: 'sign-in',
    library: 'empty',
    async run({ server, openPage, capture }) {
      const page = await openPage(`${server.baseUrl}/admin`);
      await capture(page, 'admin-sign-in', FULL_PAGE);
      await submitSignIn(page, 'wrong password');
      await page.getByRole('alert').waitFor();
      await capture(page, 'admin-sign-in-error', FULL_PAGE);
    },
  },
  {
    name: 'status',
    async run({ server, openPage, capture }) {
      const page = await openAdminPage({ server, openPage }, '');
      await capture(page, 'admin-status', FULL_PAGE);
      await page.goto(`${server.baseUrl}/admin/site`);
      await capture(page, 'admin-site', FULL_PAGE);
    },
  },
  {
    name: 'members',
    async run({ server, openPage, capture }) {
      const page = await openAdminPage({ server, openPage }, '/members');
      await capture(page, 'admin-members', FULL_PAGE);
      await page.getByRole('link', { name: 'Add member' }).tap();
      await page.waitForURL('**/members/new');
      await capture(page, 'admin-new-member', FULL_PAGE);

      const memberUrl = `${server.baseUrl}/admin/members/${server.users.leo.id}`;
      await page.goto(memberUrl);
      await capture(page, 'admin-member', FULL_PAGE);
      await page.goto(`${memberUrl}/deactivate`);
      await capture(page, 'admin-deactivate-member', FULL_PAGE);
    },
  },
  {
    name: 'sso',
    library: 'empty',
    hasSso: true,
    async run({ server, openPage, capture }) {
      const identityId = await recordIdentity(server.context.db, {
        issuer: 'https://id.example.org',
        subject: 'zoe',
        displayName: 'Aunt Zoë',
        username: 'zoe',
        email: 'zoe@example.org',
      });
      const page = await openAdminPage({ server, openPage }, '/sso');
      await capture(page, 'admin-sso', FULL_PAGE);
      await page.goto(`${server.baseUrl}/admin/sso/identities/${identityId}`);
      await capture(page, 'admin-sso-identity', FULL_PAGE);
    },
  },
];

import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { mock } from 'node:test';
import { createSetupToken } from '../../../server/src/admin/setupLink.js';
import { enqueueJob } from '../../../server/src/jobs/queue.js';
import { recordIdentity } from '../../../server/src/sso/identities.js';
import { getSsoSettings } from '../../../server/src/sso/settings.js';
import { TEST_PASSWORD } from '../../demo/members.js';

const LONG_NAME = 'Great-aunt Wilhelmina Featherstonehaugh-Cholmondeley';

/** Returns the steps that the scenarios share, on a page opened at /admin. */
async function openAdministration({ server, openPage, capture }) {
  const page = await openPage(`${server.baseUrl}/admin`);

  async function clickAndWaitForLoad(role, name) {
    await Promise.all([
      page.waitForEvent('load'),
      page.getByRole(role, { name }).first().click(),
    ]);
  }

  async function submitForm(buttonName, valuesByLabel = {}) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await page.getByLabel(label, { exact: true }).fill(value);
    }
    await clickAndWaitForLoad('button', buttonName);
  }

  return {
    page,
    submitForm,
    capturePage: name => capture(page, `admin-${name}`, { fullPage: true }),
    followLink: name => clickAndWaitForLoad('link', name),
    openPath: path => page.goto(server.baseUrl + path),
    signIn: (password = TEST_PASSWORD) =>
      submitForm('Sign in', { Username: 'mum', Password: password }),
  };
}

async function addFailedJob(db) {
  await enqueueJob(db, {
    taskName: 'transcodeVideo',
    photoId: 'failed',
    delaySec: 3600,
  });
  await db.query(
    `SELECT FROM graphile_worker.permanently_fail_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE key LIKE '%:failed'),
       'ffmpeg exited with status 1: moov atom not found')`,
  );
}

/** Runs `action` while the server in this process sees 900 MB of free space. */
async function withFullDisk(action) {
  const statfs = mock.method(fs, 'statfs', async () => ({
    bavail: 900,
    blocks: 500_000,
    bsize: 1_000_000,
  }));
  syncBuiltinESMExports();
  try {
    await action();
  } finally {
    statfs.mock.restore();
    syncBuiltinESMExports();
  }
}

export const scenarios = [
  {
    name: 'setup',
    library: 'new',
    async run(tools) {
      const { capturePage, openPath, submitForm } =
        await openAdministration(tools);
      await capturePage('not-set-up');
      await openPath('/admin/setup');
      await capturePage('setup-link-invalid');
      await openPath(
        `/admin/setup?token=${await createSetupToken(tools.server.context.db)}`,
      );
      await capturePage('setup');
      await submitForm('Create library', {
        'Library name': 'Our Photos',
        'Your name': 'Mum',
        Username: 'mum',
        Password: TEST_PASSWORD,
      });
      await capturePage('status-empty');
      await openPath('/admin/sso');
      await capturePage('sso-empty');
    },
  },
  {
    name: 'status',
    async run(tools) {
      const { capturePage, followLink, openPath, page, signIn, submitForm } =
        await openAdministration(tools);
      await capturePage('sign-in');
      await signIn('wrong password');
      await capturePage('sign-in-refused');
      await addFailedJob(tools.server.context.db);
      await signIn();
      await capturePage('status');
      await withFullDisk(() => openPath('/admin'));
      await page.getByText('Error after').click();
      await capturePage('status-disk-full');
      await followLink('Site');
      await capturePage('site');
      await openPath('/admin/unknown');
      await capturePage('not-found');
      await openPath('/admin');
      await submitForm('Sign out');
      await capturePage('signed-out');
      await page.context().clearCookies();
      await signIn();
      await capturePage('form-expired');
    },
  },
  {
    name: 'members',
    library: 'empty',
    async run(tools) {
      const { capturePage, followLink, signIn, submitForm } =
        await openAdministration(tools);
      await signIn();
      await followLink('Members');
      await followLink('Add member');
      await capturePage('new-member');
      await submitForm('Add member', {
        Name: LONG_NAME,
        Username: 'wilhelmina',
        Password: 'short',
      });
      await capturePage('new-member-invalid');
      await submitForm('Add member', { Password: TEST_PASSWORD });
      await followLink('Leo');
      await capturePage('member');
      await followLink('Deactivate');
      await capturePage('deactivate-member');
      await submitForm('Deactivate');
      await capturePage('members');
      await followLink('Leo');
      await capturePage('member-deactivated');
      await followLink('Members');
      await followLink('Mum');
      await followLink('Deactivate');
      await submitForm('Deactivate');
      await capturePage('last-administrator');
    },
  },
  {
    name: 'long-names',
    library: 'empty',
    async run(tools) {
      const { capturePage, followLink, signIn, submitForm } =
        await openAdministration(tools);
      await signIn();
      await followLink('Site');
      await submitForm('Save', {
        'Library name': `The photographs of ${LONG_NAME}`,
      });
      await followLink('Members');
      await followLink('Leo');
      await submitForm('Save', { Name: LONG_NAME });
      await capturePage('member-long-name');
      await followLink('Deactivate');
      await capturePage('deactivate-long-name');
      await followLink('Status');
      await capturePage('status-long-names');
      await submitForm('Sign out');
      await capturePage('sign-in-long-name');
    },
  },
  {
    name: 'sso',
    library: 'empty',
    hasSso: true,
    async run(tools) {
      const { db } = tools.server.context;
      const { issuerUrl } = await getSsoSettings(db);
      await recordIdentity(db, {
        issuer: issuerUrl,
        subject: 'cousin',
        displayName: 'Cousin Léa',
        username: 'lea',
        email: 'lea@family.test',
      });

      const { capturePage, followLink, openPath, signIn, submitForm } =
        await openAdministration(tools);
      await signIn();
      await followLink('SSO');
      await capturePage('sso');
      await submitForm('Test connection');
      await capturePage('sso-connected');
      await followLink('Cousin Léa');
      await capturePage('sso-identity');
      await submitForm('Reject');
      await submitForm('Test connection', { 'Client secret': 'wrong' });
      await capturePage('sso-refused');
      await openPath('/api/v1/auth/sso/callback');
      await capturePage('sso-expired');
    },
  },
];

import { setSiteName } from '../../../server/src/settings/queries.js';
import { TEST_PASSWORD } from '../../demo/members.js';

const LONG_SITE_NAME =
  'The Vasconcelos-Featherstonehaugh family photographs, from 1952 to the present';

async function openSettings({ openApp, t }, deviceSettings) {
  const app = await openApp({ username: 'mum', deviceSettings });
  await app.waitUntilIdle();
  await app.openTab(t('common:tabs.settings'));
  const getButton = key => app.page.getByRole('button', { name: t(key) });
  return { app, page: app.page, getButton };
}

export const scenarios = [
  {
    name: 'settings',
    async run(scenario) {
      const { capture } = scenario;
      const { app, page, getButton } = await openSettings(scenario);
      await capture(page, 'settings');

      await getButton('settings:cache.clearLabel').tap();
      await capture(page, 'settings-clear');
      await getButton('common:cancel').tap();

      await getButton('settings:serverInfo.title').tap();
      await capture(page, 'server-info');
      await app.setAirplaneMode(true);
      await capture(page, 'server-info-offline');
    },
  },
  {
    name: 'long-site-name',
    library: 'empty',
    async run(scenario) {
      const { server, capture, t } = scenario;
      await setSiteName(server.context.db, LONG_SITE_NAME);
      const { page, getButton } = await openSettings(scenario);
      await getButton('settings:signOut.label').tap();
      await page
        .getByRole('alertdialog')
        .getByRole('button', { name: t('settings:signOut.label') })
        .tap();
      await getButton('connect:signIn.submit').waitFor();
      await capture(page, 'sign-in-long-site-name');

      await page.getByLabel(t('connect:signIn.username')).fill('sofia');
      await page
        .getByLabel(t('connect:signIn.password'), { exact: true })
        .fill(TEST_PASSWORD);
      await getButton('connect:signIn.submit').tap();
      server.faults.set({ kind: 'failed', path: '/info' });
      await page.getByRole('tab', { name: t('common:tabs.settings') }).tap();
      await capture(page, 'settings-long-site-name');

      await getButton('settings:serverInfo.title').tap();
      await getButton('common:retry').waitFor();
      await capture(page, 'server-info-failed');
    },
  },
  {
    name: 'notifications-blocked',
    library: 'empty',
    async run(scenario) {
      const { app, page } = await openSettings(scenario, {
        permissions: { notifications: 'blocked' },
      });
      await app.waitUntilIdle();
      await app.setAirplaneMode(true);
      await scenario.capture(page, 'settings-notifications-blocked');
    },
  },
  {
    name: 'change-password',
    library: 'empty',
    async run(scenario) {
      const { capture, t } = scenario;
      const { page, getButton } = await openSettings(scenario);
      const getField = key => page.getByLabel(t(key), { exact: true });
      await getButton('settings:password.title').tap();
      await capture(page, 'change-password');

      await getField('settings:password.current').fill('not the password');
      await getField('settings:password.new').fill('a new password');
      await getField('settings:password.new').press('Enter');
      await page.getByRole('alert').waitFor();
      await getField('settings:password.new').fill('short');
      await capture(page, 'change-password-errors');
    },
  },
];

import { openSsoBrowser } from '../../../test/support/ssoBrowser.js';

export const scenarios = [
  {
    name: 'failures',
    library: 'empty',
    hasSso: true,
    async run({ server, openApp, capture, t }) {
      const { page } = await openApp();
      await page.getByRole('textbox').fill(server.baseUrl);
      await page.getByRole('button', { name: t('connect:connect') }).tap();

      async function captureAlert(name) {
        await page.getByRole('alert').waitFor();
        await capture(page, `sso-${name}`);
      }

      await (await openSsoBrowser(page)).close();
      await captureAlert('cancelled');

      for (const [name, buttonName] of [
        ['denied', 'Deny'],
        ['pending', 'Continue as Cousin Léa'],
      ]) {
        const popup = await openSsoBrowser(page);
        await popup.getByRole('button', { name: buttonName }).click();
        await captureAlert(name);
      }

      await server.provider.close();
      await page.getByRole('button', { name: 'SSO' }).tap();
      await captureAlert('unavailable');
    },
  },
];

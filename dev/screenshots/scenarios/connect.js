import { TEST_PASSWORD } from '../../demo/members.js';

async function submitAddress(page, t, address) {
  await page
    .getByRole('textbox', { name: t('connect:address.label') })
    .fill(address);
  await page.getByRole('button', { name: t('connect:connect') }).tap();
}

async function submitCredentials(page, t, password) {
  await page.getByLabel(t('connect:signIn.username')).fill('mum');
  await page
    .getByLabel(t('connect:signIn.password'), { exact: true })
    .fill(password);
  await page.getByRole('button', { name: t('connect:signIn.submit') }).tap();
}

// A browser hides why a request failed; Android puts the reason in responseText.
function simulateCertificateError(page) {
  return page.evaluate(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'responseText', {
      value: 'Trust anchor for certification path not found.',
    });
  });
}

export const scenarios = [
  {
    name: 'address',
    library: 'empty',
    async run({ server, openApp, capture, t }) {
      const { page } = await openApp();
      await capture(page, 'connect');

      server.faults.set({ kind: 'dropped' });
      await submitAddress(page, t, server.baseUrl);
      await page.getByRole('alert').waitFor();
      await capture(page, 'connect-unreachable');

      server.faults.clear();
      server.faults.set({ kind: 'slow', delayMs: 10_000 });
      await submitAddress(page, t, server.baseUrl);
      await capture(page, 'connect-busy', { isLoading: true });
    },
  },
  {
    name: 'refused-address',
    library: 'empty',
    async run({ server, openApp, capture, t }) {
      const { page } = await openApp();
      await submitAddress(page, t, `${server.baseUrl}/blog`);
      await page.getByText(t('errors:messages.NOT_A_PHOTO_LIBRARY')).waitFor();
      await capture(page, 'connect-not-a-library');

      server.faults.set({ kind: 'dropped' });
      await simulateCertificateError(page);
      await submitAddress(page, t, server.baseUrl);
      await page
        .getByText(t('errors:messages.CERTIFICATE_NOT_TRUSTED'))
        .waitFor();
      await capture(page, 'connect-certificate');
    },
  },
  {
    name: 'sign-in',
    library: 'empty',
    hasSso: true,
    async run({ server, openApp, capture, t }) {
      const { page } = await openApp();
      await submitAddress(page, t, server.baseUrl);
      await page
        .getByRole('button', { name: t('connect:signIn.sso') })
        .waitFor();
      await capture(page, 'sign-in');

      await page
        .getByRole('button', { name: t('connect:signIn.submit') })
        .tap();
      await capture(page, 'sign-in-incomplete');

      await submitCredentials(page, t, `not-${TEST_PASSWORD}`);
      await page.getByText(t('errors:messages.INVALID_CREDENTIALS')).waitFor();
      await capture(page, 'sign-in-refused');
    },
  },
];

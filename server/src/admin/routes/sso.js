import { listIdentities } from '../../sso/identities.js';
import {
  getCallbackUrl,
  getSsoSettings,
  saveSsoSettings,
} from '../../sso/settings.js';
import { redirectTo } from '../../web/urls.js';
import { FormError, handleForm } from '../forms.js';
import { NOTICES_BY_CONNECTION_RESULT } from '../messages.js';
import { renderAdminPage } from '../renderAdminPage.js';
import { ssoSettingsSchema } from '../schemas.js';

/** Fills an empty `clientSecret` with the saved one, but never for another issuer. */
async function resolveSettings(db, fields) {
  if (fields.clientSecret) {
    return fields;
  }
  const savedSettings = await getSsoSettings(db);
  if (savedSettings?.issuerUrl !== fields.issuerUrl) {
    throw new FormError('clientSecretRequired');
  }
  return { ...fields, clientSecret: savedSettings.clientSecret };
}

export default async function ssoPages(app, { context: { config, db } }) {
  const callbackUrl = getCallbackUrl(config);

  async function renderSsoPage(reply, form) {
    const { clientSecret, ...values } = (await getSsoSettings(db)) ?? {};
    return renderAdminPage(db, reply, 'sso', {
      callbackUrl,
      hasSavedSecret: Boolean(clientSecret),
      identities: await listIdentities(db),
      values,
      ...form,
    });
  }

  app.get('/sso', (request, reply) => renderSsoPage(reply));

  app.post('/sso', (request, reply) =>
    handleForm(reply, {
      schema: ssoSettingsSchema,
      renderForm: form => renderSsoPage(reply, form),
      async submit(fields) {
        if (fields.isEnabled && !callbackUrl) {
          throw new FormError('publicUrlRequired');
        }
        await saveSsoSettings(db, await resolveSettings(db, fields));
        return redirectTo(reply, '/admin/sso?notice=saved');
      },
    }),
  );

  app.post('/sso/test', (request, reply) =>
    handleForm(reply, {
      schema: ssoSettingsSchema,
      renderForm: form => renderSsoPage(reply, form),
      async submit(fields) {
        if (!callbackUrl) {
          throw new FormError('publicUrlRequired');
        }
        const settings = await resolveSettings(db, fields);
        const { testConnection } = await import('../../sso/providerClient.js');
        const result = await testConnection({ ...settings, callbackUrl });
        return renderSsoPage(reply, {
          values: fields,
          notice: NOTICES_BY_CONNECTION_RESULT[result],
        });
      },
    }),
  );
}

import { getSiteName, setSiteName } from '../../settings/queries.js';
import { redirectTo } from '../../web/urls.js';
import { handleForm } from '../forms.js';
import { renderAdminPage } from '../renderAdminPage.js';
import { siteSchema } from '../schemas.js';

export default async function sitePages(app, { context: { db } }) {
  app.get('/site', async (request, reply) =>
    renderAdminPage(db, reply, 'site', {
      values: { siteName: await getSiteName(db) },
    }),
  );

  app.post('/site', (request, reply) =>
    handleForm(reply, {
      schema: siteSchema,
      renderForm: form => renderAdminPage(db, reply, 'site', form),
      async submit({ siteName }) {
        await setSiteName(db, siteName);
        return redirectTo(reply, '/admin/site?notice=saved');
      },
    }),
  );
}

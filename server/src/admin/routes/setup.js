import { z } from 'zod';
import { createUser } from '../../accounts/users.js';
import { setSiteName } from '../../settings/queries.js';
import { renderErrorPage } from '../../web/renderPage.js';
import { redirectTo } from '../../web/urls.js';
import { createAdminSession } from '../adminSessions.js';
import { FormError, handleForm } from '../forms.js';
import { withAdministratorLock } from '../members.js';
import { renderAdminPage } from '../renderAdminPage.js';
import { setupSchema } from '../schemas.js';
import { setSessionToken } from '../sessionCookie.js';
import { deleteSetupTokens, isSetupTokenValid } from '../setupLink.js';

const schema = { querystring: z.object({ token: z.string().catch('') }) };

function createAdministrator(db, setupToken, { siteName, ...userFields }) {
  return withAdministratorLock(db, async client => {
    if (!(await isSetupTokenValid(client, setupToken))) {
      throw new FormError('alreadySetUp');
    }
    await deleteSetupTokens(client);
    await setSiteName(client, siteName);
    return createUser(client, { ...userFields, isAdmin: true });
  });
}

// These forms need no CSRF token: another site cannot know the setup token.
export default async function setupPages(app, { context: { db } }) {
  app.addHook('preHandler', async (request, reply) => {
    if (!(await isSetupTokenValid(db, request.query.token))) {
      return renderErrorPage(reply.code(404), {
        title: 'This setup link doesn’t work',
        description:
          'It has been used already, or wasn’t copied in full from the server’s log.',
        artworkIcon: 'unlink',
        action: { path: '/admin', label: 'Go to sign in' },
      });
    }
  });

  app.get('/setup', { schema }, (request, reply) =>
    renderAdminPage(db, reply, 'setup'),
  );

  app.post('/setup', { schema }, (request, reply) =>
    handleForm(reply, {
      schema: setupSchema,
      renderForm: form => renderAdminPage(db, reply, 'setup', form),
      async submit(fields) {
        const user = await createAdministrator(db, request.query.token, fields);
        setSessionToken(reply, await createAdminSession(db, user.id));
        return redirectTo(reply, '/admin?notice=libraryCreated');
      },
    }),
  );
}

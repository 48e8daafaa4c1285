import { loginSchema } from '@homeroll/common/schemas/account';
import { withVerifiedUser } from '../../accounts/credentials.js';
import { createToken } from '../../accounts/tokens.js';
import { renderErrorPage } from '../../web/renderPage.js';
import { redirectTo } from '../../web/urls.js';
import {
  createAdminSession,
  deleteAdminSession,
  findAdministrator,
} from '../adminSessions.js';
import { FormError, handleForm } from '../forms.js';
import { hasAdministrator } from '../members.js';
import { renderAdminPage } from '../renderAdminPage.js';
import {
  assertCsrfToken,
  getCsrfToken,
  getSessionToken,
  setSessionToken,
} from '../sessionCookie.js';

/** Returns the token of a new session. */
function signInAdministrator(db, credentials) {
  return withVerifiedUser(db, credentials, (client, user) => {
    if (!user.isAdmin) {
      throw new FormError('notAdministrator');
    }
    return createAdminSession(client, user.id);
  });
}

export default async function signInPages(app, { context: { db } }) {
  app.addHook('preValidation', assertCsrfToken);

  app.get('/sign-in', async (request, reply) => {
    if (!(await hasAdministrator(db))) {
      return renderErrorPage(reply, {
        title: 'Almost there',
        description:
          'This library has no administrator yet. Open the setup link that the server printed when it started.',
        artworkIcon: 'square-terminal',
      });
    }

    const sessionToken = getSessionToken(request) || createToken();
    if (await findAdministrator(db, sessionToken)) {
      return redirectTo(reply, '/admin');
    }
    setSessionToken(reply, sessionToken);
    return renderAdminPage(db, reply, 'signIn', {
      csrfToken: getCsrfToken(sessionToken),
    });
  });

  app.post('/sign-in', (request, reply) =>
    handleForm(reply, {
      schema: loginSchema,
      renderForm: form => renderAdminPage(db, reply, 'signIn', form),
      async submit(fields) {
        const credentials = { ...fields, ip: request.ip };
        setSessionToken(reply, await signInAdministrator(db, credentials));
        return redirectTo(reply, '/admin');
      },
    }),
  );

  app.post('/sign-out', async (request, reply) => {
    await deleteAdminSession(db, getSessionToken(request));
    return redirectTo(reply, '/admin/sign-in?notice=signedOut');
  });
}

import { MIN_PASSWORD_LENGTH } from '@homeroll/common/limits';
import { getSiteName } from '../settings/queries.js';
import { countPendingIdentities } from '../sso/identities.js';
import { renderPage } from '../web/renderPage.js';
import { formatBytes, formatCount, formatDate } from './format.js';
import { NOTICES } from './messages.js';
import { getCsrfToken, getSessionToken } from './sessionCookie.js';

/** Sends templates/`templateName` with `data` and what every admin page uses. */
export async function renderAdminPage(db, reply, templateName, data) {
  const { request } = reply;
  return renderPage(reply, `admin/templates/${templateName}`, {
    administrator: request.administrator,
    csrfToken: getCsrfToken(getSessionToken(request)),
    minPasswordLength: MIN_PASSWORD_LENGTH,
    notice: request.method === 'GET' && NOTICES.get(request.query.notice),
    pendingIdentityCount: await countPendingIdentities(db),
    siteName: await getSiteName(db),
    formatBytes,
    formatCount,
    formatDate,
    ...data,
  });
}

import { getSiteName } from '../settings/queries.js';
import { getShareLinkPath } from '../sharing/shareLinkPath.js';
import { getLocalization } from '../web/localization.js';
import { renderPage } from '../web/renderPage.js';
import { redirectTo } from '../web/urls.js';
import { setAccessCookie, verifyGuestPassword } from './access.js';

/** `errorKey` selects the message below the field. */
export async function renderPasswordPage(db, reply, errorKey) {
  const { language, t } = getLocalization(reply.request);

  return renderPage(reply, 'guest/templates/password', {
    language,
    t,
    title: t('password.title'),
    description: t('password.description'),
    tag: await getSiteName(db),
    linkPath: getShareLinkPath(reply.request.shareLink),
    errors: errorKey && { password: t(`password.${errorKey}`) },
  });
}

export async function submitPassword(db, reply) {
  const { body, ip, shareLink } = reply.request;
  const password = body?.password ?? '';

  try {
    if (!(await verifyGuestPassword(db, shareLink, { password, ip }))) {
      return await renderPasswordPage(db, reply.code(401), 'wrong');
    }
  } catch (error) {
    if (error.code !== 'TOO_MANY_ATTEMPTS') {
      throw error;
    }
    reply.code(error.statusCode).headers(error.headers);
    return renderPasswordPage(db, reply, 'throttled');
  }

  setAccessCookie(reply, shareLink);
  return redirectTo(reply, getShareLinkPath(shareLink));
}

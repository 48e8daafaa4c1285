import { getShareLinkPath } from '../sharing/shareLinkPath.js';
import { getLocalization } from './localization.js';

function getErrorKind({ code }, { shareLink }) {
  switch (code) {
    case 'SHARE_LINK_GONE':
      return { key: 'gone', artworkIcon: 'timer-off' };
    case 'UNAUTHENTICATED':
      return { key: 'locked', artworkIcon: 'lock' };
    case 'RENDITION_PENDING':
      return { key: 'videoPending', artworkIcon: 'hourglass' };
    case 'INVALID_INPUT':
    case 'NOT_FOUND':
      return shareLink
        ? { key: 'notInAlbum', artworkIcon: 'image-off' }
        : { key: 'unknownLink', artworkIcon: 'unlink' };
    default:
      return { key: 'unavailable', artworkIcon: 'cloud-off' };
  }
}

function getAction(key, { params, shareLink }, t) {
  // After a database error, `shareLink` is null although the link may be valid.
  if (key === 'unavailable' && params.token) {
    const token = encodeURIComponent(params.token);
    return { path: getShareLinkPath({ token }), label: t('tryAgain') };
  }
  return (
    shareLink && { path: getShareLinkPath(shareLink), label: t('openAlbum') }
  );
}

/** Returns the data of the error page for `apiError`. */
export function describeError(apiError, request) {
  const { language, t } = getLocalization(request);
  const { key, artworkIcon } = getErrorKind(apiError, request);

  return {
    language,
    artworkIcon,
    title: t(`errors.${key}.title`),
    description: t(`errors.${key}.description`),
    action: getAction(key, request, t),
  };
}

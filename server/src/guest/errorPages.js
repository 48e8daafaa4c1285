import { getShareLinkPath } from '../sharing/shareLinkPath.js';
import { getErrorTexts, getLocalization } from '../web/localization.js';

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

function getAction(request, key) {
  const { params, shareLink } = request;
  const { t } = getLocalization(request);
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
  const { key, artworkIcon } = getErrorKind(apiError, request);

  return {
    ...getErrorTexts(request, key),
    artworkIcon,
    action: getAction(request, key),
  };
}

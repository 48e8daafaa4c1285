/**
 * Whether the server is still converting the video `photo`. Only a polled photo
 * has `hasRenditionFailed`; a list omits it.
 */
export function isProcessing({ kind, isDisplayReady, hasRenditionFailed }) {
  return kind === 'video' && !isDisplayReady && !hasRenditionFailed;
}

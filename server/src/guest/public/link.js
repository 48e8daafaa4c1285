export const { linkUrl } = document.querySelector('[data-link-url]').dataset;

/** Fetches `url`, and reloads to show the 410 page if the link has ended. */
export async function fetchResource(url, options) {
  const response = await fetch(url, { credentials: 'same-origin', ...options });
  if (response.status === 410) {
    location.reload();
  }
  if (!response.ok) {
    throw new Error(`Request failed with status ${response.status}`);
  }
  return response;
}

/** For a failed image or video, whose element does not expose the status. */
export function reloadIfLinkEnded() {
  // The caller already shows that the media failed to load.
  fetchResource(linkUrl, { method: 'HEAD' }).catch(() => {});
}

import { getErrorTexts } from './localization.js';
import { getSecurityHeaders } from './securityHeaders.js';
import { resolveUrl } from './urls.js';

/**
 * Sends the template at `templatePath` (relative to server/src, no extension).
 * `data` needs `title`; see templates/layout.eta for its optional keys.
 */
export async function renderPage(reply, templatePath, data) {
  const { renderTemplate } = await import('./templateEngine.js');
  const html = renderTemplate(templatePath, {
    ...data,
    resolveUrl: path => resolveUrl(reply.request, path),
  });

  return reply
    .header('cache-control', 'no-store')
    .type('text/html; charset=utf-8')
    .send(html);
}

/** `data` is `{ title, description, artworkIcon, action?: { path, label }, language? }`. */
export function renderErrorPage(reply, data) {
  return renderPage(reply, 'web/templates/error', data);
}

/** The page for a path that is outside the API and every group of pages. */
export function renderNotFoundPage(reply) {
  return renderErrorPage(reply.code(404).headers(getSecurityHeaders()), {
    ...getErrorTexts(reply.request, 'notFound'),
    artworkIcon: 'image-off',
  });
}

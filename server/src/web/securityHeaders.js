const BASE_DIRECTIVES = {
  'default-src': "'none'",
  'base-uri': "'none'",
  'font-src': "'self'",
  'form-action': "'self'",
  'frame-ancestors': "'none'",
  'img-src': "'self'",
  'script-src': "'self'",
  'style-src': "'self'",
};

/** `cspDirectives` adds or replaces Content-Security-Policy directives. */
export function getSecurityHeaders(cspDirectives) {
  return {
    'content-security-policy': Object.entries({
      ...BASE_DIRECTIVES,
      ...cspDirectives,
    })
      .map(([name, sources]) => `${name} ${sources}`)
      .join('; '),
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-robots-tag': 'noindex, nofollow',
  };
}

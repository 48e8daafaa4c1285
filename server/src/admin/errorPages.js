const ERROR_PAGES_BY_STATUS = {
  403: {
    title: 'This form has expired',
    description:
      'Nothing was changed. Open the page again and retry, with cookies allowed.',
    artworkIcon: 'timer-off',
  },
  404: {
    title: 'Nothing here',
    description:
      'The address may be mistyped, or someone has already dealt with this.',
    artworkIcon: 'image-off',
  },
  500: {
    title: 'Something went wrong',
    description:
      'Try again. If it keeps happening, the server’s log has the details.',
    artworkIcon: 'triangle-exclamation-point',
  },
  503: {
    title: 'Database unavailable',
    description:
      'The server can’t reach PostgreSQL. It carries on by itself once the database is back.',
    artworkIcon: 'database-zap',
  },
  507: {
    title: 'The disk is full',
    description: 'Free some space on the server, then try again.',
    artworkIcon: 'hard-drive',
  },
};

const BAD_REQUEST_PAGE = {
  title: 'That didn’t work',
  description: 'The server couldn’t read this request, so nothing was changed.',
  artworkIcon: 'triangle-exclamation-point',
};

/** Returns the data of the error page for an ApiError. */
export function describeError({ statusCode }) {
  return {
    ...(ERROR_PAGES_BY_STATUS[statusCode] ?? BAD_REQUEST_PAGE),
    action: { path: '/admin', label: 'Back to administration' },
  };
}

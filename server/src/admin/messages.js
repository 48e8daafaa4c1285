function createErrorNotice(title, description) {
  return { title, description, isError: true };
}

/** The confirmation for each value of the `notice` query parameter. */
export const NOTICES = new Map(
  Object.entries({
    libraryCreated: {
      title: 'Your library is ready',
      description:
        'Connect the app with the address below, then add your family under Members.',
    },
    saved: { title: 'Saved' },
    signedOut: { title: 'You’re signed out' },
    jobRetried: { title: 'The job will run again' },
    memberAdded: {
      title: 'Member added',
      description: 'They can sign in to the app now.',
    },
    memberDeactivated: { title: 'Member deactivated' },
    memberReactivated: { title: 'Member reactivated' },
    passwordSet: {
      title: 'Password set',
      description: 'The app will ask them to sign in again.',
    },
    identityLinked: {
      title: 'They’re in',
      description: 'Ask them to tap SSO in the app again.',
    },
    identityRejected: { title: 'Request rejected' },
    identityRemoved: {
      title: 'Account removed',
      description: 'It has no access now, and would need approval again.',
    },
  }),
);

/** The status, and the field errors or notice, for each `code` of a refusal. */
export const FORM_ERRORS = {
  INVALID_CREDENTIALS: {
    statusCode: 401,
    notice: createErrorNotice('Wrong username or password'),
  },
  TOO_MANY_ATTEMPTS: {
    statusCode: 429,
    notice: createErrorNotice(
      'Too many attempts',
      'Wait 15 minutes, then try again.',
    ),
  },
  USERNAME_TAKEN: {
    statusCode: 409,
    errors: { username: 'Another member has this username.' },
  },
  notAdministrator: {
    statusCode: 403,
    notice: createErrorNotice(
      'Administrators only',
      'Your albums are in the Homeroll app. Sign in there with the same password.',
    ),
  },
  lastAdministrator: {
    statusCode: 409,
    notice: createErrorNotice(
      'This is the last administrator',
      'Make someone else an administrator first.',
    ),
  },
  alreadySetUp: {
    statusCode: 409,
    notice: createErrorNotice(
      'This library was set up a moment ago',
      'Sign in with the account that was created.',
    ),
  },
  passwordRequired: {
    statusCode: 409,
    errors: { isAdmin: 'Set a password first: these pages need one.' },
  },
  publicUrlRequired: {
    statusCode: 409,
    notice: createErrorNotice(
      'PUBLIC_URL isn’t set',
      'Set it on the server and restart before you test or offer single sign-on.',
    ),
  },
  clientSecretRequired: {
    statusCode: 400,
    errors: { clientSecret: 'Enter the secret for this provider.' },
  },
};

export const NOTICES_BY_CONNECTION_RESULT = {
  connected: {
    title: 'Connection works',
    description:
      'The provider accepts this client ID and secret. Save to keep your changes.',
  },
  unreachable: createErrorNotice(
    'Can’t reach the provider',
    'Check the issuer URL, that the provider is running, and that this server trusts its certificate.',
  ),
  notProvider: createErrorNotice(
    'No OpenID provider at this address',
    'Copy the issuer URL from your provider’s settings.',
  ),
  issuerMismatch: createErrorNotice(
    'The provider reports a different issuer',
    'Copy the issuer URL from your provider exactly, including any slash at the end.',
  ),
  clientRefused: createErrorNotice(
    'The provider refused this client',
    'Check the client ID and secret, and that the client may use client_secret_post.',
  ),
};

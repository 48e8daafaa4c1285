import { TEST_IDENTITIES } from './identities.js';

const identityButtons = TEST_IDENTITIES.map(
  ({ sub, name }) =>
    `<button name="subject" value="${sub}">Continue as ${name}</button>`,
);

// oidc-provider's built-in login page loads a font from a third party.
export const LOGIN_PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Test identity provider</title>
  <link rel="icon" href="data:," />
  <style>
    :root { color-scheme: light dark; font: 17px/1.4 system-ui, sans-serif; }
    main { max-width: 22rem; margin: 12vh auto; padding: 0 1rem; }
    form { display: grid; gap: 0.75rem; }
    button { min-height: 3rem; font: inherit; }
  </style>
  <main>
    <h1>Test identity provider</h1>
    <p>Choose who signs in to Homeroll.</p>
    <form method="post">
      ${identityButtons.join('\n')}
      <button>Deny</button>
    </form>
  </main>
</html>`;

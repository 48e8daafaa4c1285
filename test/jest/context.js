import { loadAppContext } from '@/services';
import { assignUserData } from '@/services/userData';
import { createFakePlatform } from '../fakes/platform';
import { stubApi } from './apiStub';
import { addCleanup } from './cleanup';
import { buildTokens, SERVER, USER } from './fixtures';

/**
 * Loads an app context against the API stub. With `isSignedIn: false`, it holds
 * only what the storage of `platform` holds. To simulate a restart, pass a copy
 * of an earlier platform: `{ ...platform }`.
 */
export async function createTestContext({
  platform = createFakePlatform(),
  isSignedIn = true,
} = {}) {
  stubApi();
  const context = await loadAppContext(platform);
  const { session } = context.stores;
  if (isSignedIn && !session.isSignedIn) {
    session.setServer(SERVER);
    await assignUserData(context, USER.id);
    await session.saveTokens(buildTokens());
  }

  reportMissingTranslations(context.i18n);

  // A finite gcTime leaves a timer that keeps the Jest process alive.
  const defaultOptions = context.queryClient.getDefaultOptions();
  context.queryClient.setDefaultOptions({
    queries: { ...defaultOptions.queries, gcTime: Infinity },
    mutations: { ...defaultOptions.mutations, gcTime: Infinity },
  });
  addCleanup(() => context.queryClient.cancelQueries());
  return context;
}

function reportMissingTranslations(i18n) {
  i18n.options.saveMissing = true;
  i18n.on('missingKey', (languages, namespace, key) => {
    // Advice is optional, so looking it up is how the app finds out.
    if (namespace !== 'errors' || !key.startsWith('advice.')) {
      console.error(`Translation key ${namespace}:${key} does not exist`);
    }
  });
}

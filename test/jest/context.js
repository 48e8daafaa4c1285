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

  // A finite gcTime leaves a timer that keeps the Jest process alive.
  const defaultOptions = context.queryClient.getDefaultOptions();
  context.queryClient.setDefaultOptions({
    queries: { ...defaultOptions.queries, gcTime: Infinity },
    mutations: { ...defaultOptions.mutations, gcTime: Infinity },
  });
  addCleanup(() => context.queryClient.cancelQueries());
  return context;
}

import { createStores } from '@/store';
import { createI18n, selectLanguage } from '@/translations';
import { shareInFlight } from '@/utils/shareInFlight';
import { createApiClient } from './apiClient';
import { pollEvents } from './events';
import { createKeepAwakeLock } from './keepAwake';
import { createQueryClient } from './queryClient';
import { restoreQueryCache } from './queryPersistence';

const contextsByPlatform = new WeakMap();

/**
 * Resolves with the one context of `platform`, its session and cache restored.
 * Android runs the headless task in the JavaScript runtime of the interface,
 * and two contexts would compete for the refresh token and the event cursor.
 */
export async function loadAppContext(platform) {
  if (!contextsByPlatform.has(platform)) {
    contextsByPlatform.set(platform, createAppContext(platform));
  }
  const context = await contextsByPlatform.get(platform);
  await applyPhoneLanguage(context);
  return context;
}

// After a change of language, Android recreates the activity and keeps the
// JavaScript runtime.
async function applyPhoneLanguage({ i18n, platform }) {
  const language = selectLanguage(platform.localization.getLanguageTags());
  if (language !== i18n.language) {
    await i18n.changeLanguage(language);
  }
}

async function createAppContext(platform) {
  const stores = createStores(platform);
  const context = {
    platform,
    stores,
    acquireKeepAwake: createKeepAwakeLock(platform),
    api: createApiClient({ platform, stores }),
    i18n: createI18n(platform.localization.getLanguageTags()),
    queryClient: createQueryClient(stores),
    pollEvents: shareInFlight(() => pollEvents(context)),
  };
  await stores.session.restoreTokens();
  if (stores.session.isSignedIn) {
    await restoreQueryCache(context);
  }
  return context;
}

/** The background fetch task. It needs no React tree. */
export async function runBackgroundPoll(platform) {
  const context = await loadAppContext(platform);
  await context.pollEvents();
}

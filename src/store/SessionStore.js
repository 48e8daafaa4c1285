import { action, computed, makeObservable, observableRef } from 'mobx';
import { readJson, writeJson } from '@/utils/json';

const SERVER_KEY = 'server';
const TOKENS_KEY = 'session';

export class SessionStore {
  /** `{ baseUrl, siteName, ssoEnabled, version }`; it outlives the session. */
  server = null;
  /** `{ userId, accessToken, refreshToken, expiresAt }` */
  tokens = null;
  hasExpired = false;

  constructor(platform) {
    this.platform = platform;
    this.server = readJson(platform.keyValueStorage, SERVER_KEY) ?? null;
    makeObservable(this, {
      server: observableRef,
      tokens: observableRef,
      hasExpired: observableRef,
      isSignedIn: computed,
      userId: computed,
      setServer: action,
      setTokens: action,
    });
  }

  get isSignedIn() {
    return this.tokens !== null;
  }

  get userId() {
    return this.tokens?.userId;
  }

  setServer(server) {
    this.server = server;
    writeJson(this.platform.keyValueStorage, SERVER_KEY, server);
  }

  setTokens(tokens, { hasExpired = false } = {}) {
    this.tokens = tokens;
    this.hasExpired = hasExpired;
  }

  async restoreTokens() {
    // The iOS keychain survives a reinstall; the server address does not.
    if (!this.server) {
      return;
    }
    try {
      const text = await this.platform.secureStorage.getItem(TOKENS_KEY);
      const { baseUrl, ...tokens } = JSON.parse(text) ?? {};
      if (baseUrl === this.server.baseUrl) {
        this.setTokens(tokens);
      }
    } catch {
      // Android invalidates keystore entries, for example on a device restore.
      this.setTokens(null, { hasExpired: true });
    }
  }

  async saveTokens(tokens) {
    this.setTokens(tokens);
    await this.platform.secureStorage.setItem(
      TOKENS_KEY,
      JSON.stringify({ ...tokens, baseUrl: this.server.baseUrl }),
    );
  }

  async removeTokens({ hasExpired = false } = {}) {
    this.setTokens(null, { hasExpired });
    await this.platform.secureStorage.removeItem(TOKENS_KEY);
  }
}

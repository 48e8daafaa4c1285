import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

export const DEFAULT_TIMEOUT_MS = 30_000;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Still falsy after timeoutMs ${timeoutMs}: ${getValue}`);
}

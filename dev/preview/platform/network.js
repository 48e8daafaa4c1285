import { getSettings, updateSettings } from '../deviceSettings';

const listeners = new Set();

export function setAirplaneMode(isAirplaneMode) {
  updateSettings({ isAirplaneMode });
  listeners.forEach(listener => listener(!isAirplaneMode));
}

// navigator.onLine is false on a machine that has only loopback, where the dev
// server is still reachable, so a setting decides instead.
export const network = {
  subscribe(listener) {
    listeners.add(listener);
    // NetInfo also reports the current state to a new listener.
    listener(!getSettings().isAirplaneMode);
    return () => listeners.delete(listener);
  },
};

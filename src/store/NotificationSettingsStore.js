import { makeAutoObservable } from 'mobx';
import { readJson, writeJson } from '@/utils/json';

const STORAGE_KEY = 'notificationPreference';

export class NotificationSettingsStore {
  /** The user's choice; undefined until the system prompt has been answered. */
  preference = undefined;
  isPermissionGranted = true;

  constructor(platform) {
    this.platform = platform;
    this.preference = readJson(platform.keyValueStorage, STORAGE_KEY);
    makeAutoObservable(this, { platform: false });
  }

  get isEnabled() {
    return this.preference !== false && this.isPermissionGranted;
  }

  get isBlockedBySystem() {
    return !this.isPermissionGranted;
  }

  async setEnabled(isEnabled) {
    if (isEnabled) {
      this.setPermissionStatus(
        await this.platform.permissions.request('notifications'),
      );
    }
    this.setPreference(isEnabled);
  }

  /** Shows the system prompt the first time only. */
  async initializePermission() {
    if (this.preference === undefined) {
      await this.setEnabled(true);
    } else {
      await this.checkPermission();
    }
  }

  async checkPermission() {
    this.setPermissionStatus(
      await this.platform.permissions.check('notifications'),
    );
  }

  setPermissionStatus(status) {
    this.isPermissionGranted = status === 'granted' || status === 'limited';
  }

  setPreference(preference) {
    this.preference = preference;
    writeJson(this.platform.keyValueStorage, STORAGE_KEY, preference);
  }
}

import { makeAutoObservable } from 'mobx';

/** Internet access is not an input: a home network without it is online. */
export class ConnectivityStore {
  isNetworkConnected = true;
  isServerReachable = true;

  constructor() {
    makeAutoObservable(this);
  }

  get isOffline() {
    return !this.isNetworkConnected || !this.isServerReachable;
  }

  setNetworkConnected(isConnected) {
    this.isNetworkConnected = isConnected;
  }

  setServerReachable(isReachable) {
    this.isServerReachable = isReachable;
  }
}

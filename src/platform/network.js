import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google host every minute on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // isConnected is null while unknown. isInternetReachable is ignored: a home
  // network without internet access still reaches the server.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

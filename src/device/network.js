import NetInfo from '@react-native-community/netinfo';

// By default iOS polls a Google address. This call discards listeners, so it precedes them all.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // Not isInternetReachable: the server may be on a local network with no internet.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  refresh: () => NetInfo.refresh(),
};

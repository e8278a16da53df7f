import NetInfo from '@react-native-community/netinfo';

export const deviceNetwork = {
  /** Calls `listener(isOnline)` now and on each change. An unknown state counts as online. */
  subscribe(listener) {
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};

import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability probe requests a third-party URL, and its result is unused.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** @type {import('./types').ConnectivityService} */
export const connectivity = {
  // `isConnected` is null while the state is unknown, which must not block requests.
  onChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};

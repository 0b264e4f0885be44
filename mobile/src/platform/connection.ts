import NetInfo from '@react-native-community/netinfo';

import { serverUrl } from './serverUrl';

// Left alone, NetInfo probes an address of Google's. Configuring it drops its
// listeners, so this comes first.
NetInfo.configure({
  useNativeReachability: false,
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async response => response.status === 200,
});

/** A hint only: a reply from the server is the proof of a connection. */
export function onConnectionChange(
  listener: (connected: boolean) => void,
): () => void {
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}

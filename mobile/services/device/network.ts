import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface Network {
  /**
   * Reports whether the phone seems to be online: when that changes, and when the app comes to the
   * front. It is a hint, never a reason not to try. Returns a function that stops the reports.
   */
  watch(listener: (seemsOnline: boolean) => void): () => void;
}

export function netInfoNetwork(apiUrl: string): Network {
  // Left alone, NetInfo probes an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  return {
    watch(listener) {
      let last = '';
      const stopNetInfo = NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        // It also fires for every change of signal strength.
        const now = [type, isConnected, isInternetReachable].join();
        if (now !== last) listener(isConnected !== false);
        last = now;
      });
      const appState = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener(true);
      });
      return () => {
        stopNetInfo();
        appState.remove();
      };
    },
  };
}

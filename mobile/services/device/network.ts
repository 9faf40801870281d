import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface Network {
  /**
   * Reports whether the phone seems to be online: when that changes, and when the app comes to the
   * front. It is a hint, never a reason not to try. Returns a function that stops the reports.
   */
  watch(listener: (seemsOnline: boolean) => void): () => void;
  isInFront(): boolean;
}

export function netInfoNetwork(apiUrl: string): Network {
  // Left alone, NetInfo probes an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  return {
    isInFront: () => AppState.currentState !== 'background',
    watch(listener) {
      let last = '';
      let seemsOnline = true;
      const stopNetInfo = NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        // It also fires for every change of signal strength.
        const now = [type, isConnected, isInternetReachable].join();
        seemsOnline = isConnected !== false;
        if (now !== last) listener(seemsOnline);
        last = now;
      });
      const appState = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener(seemsOnline);
      });
      return () => {
        stopNetInfo();
        appState.remove();
      };
    },
  };
}

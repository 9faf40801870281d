import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True while the user can see this screen. The camera and the GPS run only then. */
export function useIsInFront(): boolean {
  const isAppShown = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  return useIsFocused() && isAppShown;
}

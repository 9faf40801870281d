import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchAppState } from './app-state';

/** True while the user can see this screen. The camera and the GPS run only then. */
export function useIsInFront(): boolean {
  const isAppShown = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  return useIsFocused() && isAppShown;
}

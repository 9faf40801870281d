import { localDay } from '@runut/domain/input/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onReturn(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The phone's day, read again when the app comes back to the front after a night. */
export const useToday = () => useSyncExternalStore(onReturn, () => localDay(new Date()));

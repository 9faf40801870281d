import { localDay } from '@runut/domain/input/calendar';
import { useSyncExternalStore } from 'react';
import { watchAppState } from '../../ui/app-state';

/** The phone's day, read again when the app comes back to the front after a night. */
export const useToday = () => useSyncExternalStore(watchAppState, () => localDay(new Date()));

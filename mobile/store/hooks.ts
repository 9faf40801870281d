import { useSelector } from 'react-redux';
import type { RootState } from './store';

export const useAppSelector = useSelector.withTypes<RootState>();

export const useSyncedAt = () => useAppSelector(({ sync }) => sync.lastSyncedAt);

/** While this is so, a phone without records says nothing about what the user has. */
export const useIsFirstSync = () =>
  useAppSelector(({ sync }) => sync.isSyncing && !sync.lastSyncedAt && !sync.failure);

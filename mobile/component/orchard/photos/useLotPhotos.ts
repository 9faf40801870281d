import { useMemo } from 'react';
import { usePhotosQuery } from '../../../store/records';

/** Newest first, so that the photo just taken is the one in view. */
export function useLotPhotos(lotId: string) {
  const { data } = usePhotosQuery(lotId);
  return useMemo(() => data && [...data].reverse(), [data]);
}

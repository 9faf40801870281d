import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDevice } from '../../../app/context';
import {
  JUST_STARTED,
  searchForFix,
  type FixSearch,
  type FixStatus,
  type MeasuredFix,
} from '../../../services/capture/fix';
import { useIsInFront } from '../../ui/useIsInFront';

/** Runs the GPS while the calling component is mounted and in view. It needs the permission. */
export function useFix(onReady?: (fix: MeasuredFix) => void) {
  const { gps } = useDevice();
  const isInFront = useIsInFront();
  const [status, setStatus] = useState(JUST_STARTED);
  const [attempt, setAttempt] = useState({ acceptsWeak: false });
  const search = useRef<FixSearch>(undefined);

  const report = useEffectEvent((next: FixStatus) => {
    setStatus(next);
    if (next.state === 'ready') onReady?.(next.fix);
  });

  useEffect(() => {
    if (!isInFront) return undefined;
    const started = searchForFix(gps, (next) => report(next));
    if (attempt.acceptsWeak) started.acceptWeak();
    search.current = started;
    return () => {
      started.stop();
      setStatus(JUST_STARTED);
    };
  }, [gps, isInFront, attempt]);

  return {
    status,
    statusNow: () => search.current?.status() ?? JUST_STARTED,
    retry: () => setAttempt({ acceptsWeak: false }),
    acceptWeak(): void {
      if (status.state === 'waiting') search.current?.acceptWeak();
      else setAttempt({ acceptsWeak: true });
    },
  };
}

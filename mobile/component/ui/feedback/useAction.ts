import { useRef, useState } from 'react';
import { useFormat } from '../../../i18n/useFormat';
import { toFailure } from '../../../services/failure';
import { useFeedback } from './FeedbackProvider';

/** Work that a tap starts: it runs once at a time, and a failure is told to the user. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const { toast } = useFeedback();
  const format = useFormat();
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);

  function run(...args: Args): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    void work(...args)
      .catch((error: unknown) => toast(format.failure(toFailure(error))))
      .finally(() => {
        isRunning.current = false;
        setBusy(false);
      });
  }

  return { run, busy };
}

import { useEffect, useState } from 'react';
import { useDevice, useSession } from '../../../app/context';
import { isRefusal } from '../../../services/api/api-error';
import { toFailure, type Failure } from '../../../services/failure';
import { sendLabels, type Outlet, type Wish } from '../../../services/labels/job';
import type { LabelOrder, Part } from '../../../services/labels/parts';

export interface LabelJob {
  order: LabelOrder;
  controller: AbortController;
  done: number;
  /** Set while a part has been handed over and the user has yet to say what comes next. */
  pause?: { part: Part; resume(wish: Wish): void };
}

/** One export or print at a time. It ends with the screen, and as soon as `isBlocked` turns true. */
export function useLabelJob(isBlocked: boolean) {
  const session = useSession();
  const device = useDevice();
  const [job, setJob] = useState<LabelJob>();
  const [failure, setFailure] = useState<Failure>();

  if (job && isBlocked) setJob(undefined);
  const running = job?.controller;
  useEffect(() => () => running?.abort(), [running]);

  function start(order: LabelOrder, outlet: Outlet): void {
    const controller = new AbortController();
    // A cancelled job may still be finishing a PDF, and must not touch the one that came after it.
    const change = (next: (current: LabelJob) => LabelJob | undefined) =>
      setJob((current) => (current?.controller === controller ? next(current) : current));

    async function afterPart(part: Part) {
      const wish = await new Promise<Wish>((resume) =>
        change((current) => ({ ...current, pause: { part, resume } })),
      );
      change((current) => ({ ...current, pause: undefined }));
      return wish;
    }

    setFailure(undefined);
    setJob({ order, controller, done: 0 });
    const onProgress = (done: number) => change((current) => ({ ...current, done }));
    void sendLabels(
      session,
      device,
      { ...order, outlet },
      { signal: controller.signal, onProgress, afterPart },
    )
      .catch((error: unknown) => {
        if (!controller.signal.aborted) setFailure(toFailure(error));
        // The server knows something that this phone does not, such as a new hold.
        if (isRefusal(error)) void session.sync.now();
      })
      .finally(() => change(() => undefined));
  }

  return { job, failure, start, cancel: () => setJob(undefined) };
}

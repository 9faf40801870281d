export interface Lane {
  /** Runs the work, or runs it once more after the run in progress. Never rejects. */
  run(): Promise<void>;
  stop(): void;
}

/** Work that never overlaps itself. It returns the wait before its next run, if it wants one. */
export function createLane(work: () => Promise<number | undefined>): Lane {
  let current: Promise<void> | undefined;
  let next: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function run(): Promise<void> {
    if (isStopped) return Promise.resolve();
    if (current) {
      return (next ??= current.then(() => {
        next = undefined;
        return run();
      }));
    }
    clearTimeout(timer);
    current = work()
      .catch(() => undefined)
      .then((waitMs) => {
        current = undefined;
        if (waitMs !== undefined && !isStopped) timer = setTimeout(() => void run(), waitMs);
      });
    return current;
  }

  return {
    run,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}

const WAIT_AFTER_ERROR_MS = 30_000;

export interface Lane {
  /** Runs the work, or once more after the run in progress. Ends when it rests; never rejects. */
  run(): Promise<void>;
  stop(): void;
}

/** Work that never overlaps itself. It returns the wait before its next run, if it wants one. */
export function createLane(work: () => Promise<number | undefined>): Lane {
  let running: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let calls = 0;
  let isStopped = false;

  async function runUntilRest(): Promise<void> {
    let waitMs, answered;
    do {
      answered = calls;
      waitMs = await work().catch(() => WAIT_AFTER_ERROR_MS);
    } while (!isStopped && (waitMs === 0 || calls > answered));
    running = undefined;
    if (!isStopped && waitMs !== undefined) timer = setTimeout(() => void run(), waitMs);
  }

  function run(): Promise<void> {
    if (isStopped) return Promise.resolve();
    calls += 1;
    clearTimeout(timer);
    return (running ??= runUntilRest());
  }

  return {
    run,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}

// Time to move the phone off the box whose page was just closed.
const SAME_CODE_PAUSE_MS = 2_000;

/** A camera reports a code many times a second. This lets one through for each visit to the scanner. */
export function createScanGate(now: () => number) {
  let openedAt: number | undefined;
  let lastCode: string | undefined;
  return {
    open() {
      openedAt = now();
    },
    admits(code: string): boolean {
      if (openedAt === undefined) return false;
      if (code === lastCode && now() - openedAt < SAME_CODE_PAUSE_MS) return false;
      openedAt = undefined;
      lastCode = code;
      return true;
    },
  };
}

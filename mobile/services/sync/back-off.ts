const LONGEST_WAIT_MS = 600_000;
const WAITS_MS = [5_000, 30_000, 120_000, LONGEST_WAIT_MS];

/** A photo is marked failed at this many failures. Records are tried for ever. */
export const MAX_UPLOAD_FAILURES = 5;

export const waitAfter = (failures: number): number => WAITS_MS[failures - 1] ?? LONGEST_WAIT_MS;

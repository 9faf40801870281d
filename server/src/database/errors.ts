import { Problem } from '@runut/domain/problem/problem';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const DATA_EXCEPTIONS = '22';
const DEADLOCK = '40P01';

const DUPLICATES: Record<string, () => Problem> = {
  orchards_gacc_unique: () => Problem.at('gaccRegNo', 'duplicate_gacc'),
  users_email_unique: () => Problem.at('email', 'duplicate_email'),
  holds_one_standing: () => new Problem('already_on_hold'),
  audit_log_key_unique: () => new Problem('idempotency_key_reused'),
};

// Connection exception, insufficient resources, operator intervention; a standby not yet promoted.
const OUTAGE_STATES = /^(08|53|57|25006)/;
// pg gives these no code.
const OUTAGE_MESSAGES =
  /Connection terminated|not queryable|timeout exceeded when trying to connect/;
const OUTAGE_SYSTEM_CODES = /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;

function isOutage(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError) return OUTAGE_STATES.test(error.code ?? '');
  return OUTAGE_SYSTEM_CODES.test(error.code ?? '') || OUTAGE_MESSAGES.test(error.message);
}

export const isDeadlock = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.code === DEADLOCK;

/** What a database error means to the caller, unless it is a fault of ours. */
function asProblem(error: unknown): Problem | undefined {
  if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) {
    const constraint = error.constraint ?? '';
    return constraint.endsWith('_pkey') ? new Problem('id_taken') : DUPLICATES[constraint]?.();
  }
  if (error instanceof Error && isOutage(error)) {
    return Object.assign(new Problem('unavailable'), { cause: error });
  }
  return undefined;
}

export function fail(error: unknown): never {
  throw asProblem(error) ?? error;
}

/** An error as it may be logged. PostgreSQL quotes the value it refuses, and in `detail` whole rows. */
export function describeFault(error: unknown): string {
  const fault = error instanceof Problem ? (error.cause ?? error) : error;
  if (!(fault instanceof Error)) return String(fault);
  const stack = fault.stack ?? fault.message;
  const isOfValue = fault instanceof pg.DatabaseError && fault.code?.startsWith(DATA_EXCEPTIONS);
  return isOfValue
    ? stack.replace(fault.message, `value refused, SQLSTATE ${fault.code ?? ''}`)
    : stack;
}

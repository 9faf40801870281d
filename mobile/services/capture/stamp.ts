import type { PhotoStamp } from '@runut/domain/photo/photo';
import { makeStamp } from '@runut/domain/photo/stamp';
import type { FixStatus } from './fix';

/** Without a usable fix there is no stamp, and so no photo. */
export function stampFor(status: FixStatus, lotCode: string): PhotoStamp | undefined {
  if (status.state !== 'ready') return undefined;
  const { fix, now } = status;
  return makeStamp({ fix, at: now, offsetMinutes: -now.getTimezoneOffset(), lotCode });
}

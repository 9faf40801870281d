import type { Role } from '@runut/domain/account/account';
import { may } from '@runut/domain/account/permissions';
import type { Observation } from '@runut/domain/evidence/finding';
import type { Destination } from '../../../routes/useGo';

/** The screen that best shows what a finding is about, unless that is the shipment itself. */
export function evidenceLink({ code, evidence }: Observation, role: Role): Destination | undefined {
  const { orchardId, lotId, otherShipmentId } = evidence;
  const photoId = code === 'photo_withdrawn' ? undefined : evidence.photoIds?.[0];
  if (lotId && photoId) return ['PhotoViewer', { lotId, photoId }];
  if (otherShipmentId) return ['Shipment', { id: otherShipmentId }];
  if (lotId && code === 'lot_overclaimed' && may(role, 'inspect'))
    return ['Trace', { start: { kind: 'lot', id: lotId } }];
  if (lotId) return ['Lot', { id: lotId }];
  return orchardId ? ['Orchard', { id: orchardId }] : undefined;
}

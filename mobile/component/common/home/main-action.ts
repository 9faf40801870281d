import type { Role } from '@runut/domain/account/account';
import { may } from '@runut/domain/account/permissions';
import type { Destination } from '../../../routes/useGo';
import type { Summary } from '../../../services/database/summary';
import type { IconName } from '../../ui/Icon';

interface MainAction {
  label: 'firstOrchard' | 'newLot' | 'firstHouse' | 'newShipment' | 'review' | 'scan';
  icon: IconName;
  opens: Destination;
}

/** The one thing that this user most likely came to do. */
export function mainAction(role: Role, { counts, shipments }: Summary): MainAction {
  if (may(role, 'grow')) {
    return counts.orchards > 0
      ? { label: 'newLot', icon: 'plus', opens: ['LotForm'] }
      : { label: 'firstOrchard', icon: 'plus', opens: ['OrchardForm'] };
  }
  if (may(role, 'pack')) {
    return counts.houses > 0
      ? { label: 'newShipment', icon: 'plus', opens: ['ShipmentForm'] }
      : { label: 'firstHouse', icon: 'plus', opens: ['HouseForm'] };
  }
  return shipments.submitted
    ? {
        label: 'review',
        icon: 'clipboard-check-outline',
        opens: ['Shipments', { qcStatus: 'submitted' }],
      }
    : { label: 'scan', icon: 'qrcode-scan', opens: ['Scan'] };
}

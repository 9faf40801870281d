import type { Shipment } from '@runut/domain/shipment/shipment';
import { useTranslation } from 'react-i18next';
import type { Local } from '../../../services/database/records';
import { Badge, QcBadge, SyncBadge } from '../../ui/Badge';

/** The status that the server has accepted, and beside it whatever is still on its way. */
export function StatusBadges({ shipment }: { shipment: Local<Shipment> }) {
  const { t } = useTranslation();
  const { qcStatus, pendingStatus, syncState } = shipment;
  const isPending = pendingStatus && pendingStatus !== 'draft' && syncState === 'local';
  return (
    <>
      <QcBadge status={qcStatus} />
      {isPending ? (
        <Badge
          tone="warn"
          icon="cloud-upload-outline"
          label={t(`shipment.pending.${pendingStatus}`)}
        />
      ) : (
        <SyncBadge state={syncState} />
      )}
    </>
  );
}

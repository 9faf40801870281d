import { may } from '@runut/domain/account/permissions';
import { lotHoldIds } from '@runut/domain/evidence/hold';
import { EVIDENCE_STATUSES } from '@runut/domain/shipment/qc';
import { useTranslation } from 'react-i18next';
import { useSession, useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import type { LotPhoto } from '../../../services/database/photos';
import { removePhoto } from '../../../services/records/photos';
import { useLotDeliveriesQuery } from '../../../store/lots';
import { useLotQuery } from '../../../store/records';
import { useStandingHolds } from '../../quarantine/holds/useStandingHolds';
import { DeleteButton } from '../../ui/DeleteButton';
import { Text } from '../../ui/Text';

/** The grower deletes a photo. The grower or an officer withdraws one that has not arrived. */
export function RemovePhotoButton({ photo }: { photo: LotPhoto }) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const { role } = useUser();
  const { data: deliveries = [] } = useLotDeliveriesQuery(photo.lotId);
  const { data: lot } = useLotQuery(photo.lotId);
  const isHeld = useStandingHolds(lot ? lotHoldIds(lot) : []).length > 0;
  const isEvidence = deliveries.some(({ qcStatus }) => EVIDENCE_STATUSES.includes(qcStatus));
  const action = photo.stamp ? 'delete' : 'withdraw';

  if (!may(role, photo.stamp ? 'grow' : 'removePhoto')) return null;
  if (photo.uploadState === 'done' && (isEvidence || isHeld)) {
    return (
      <Text variant="small" color="night-muted" className="text-center">
        {format.failure({ code: isEvidence ? 'photo_is_evidence' : 'on_hold' })}
      </Text>
    );
  }
  return (
    <DeleteButton
      kind="onDark"
      label={t(`photos.${action}`)}
      question={{
        title: t(`photos.${action}Title`),
        body: t(`photos.${action}Body`),
        yes: t(photo.stamp ? 'common.delete' : 'photos.withdrawYes'),
      }}
      remove={() => removePhoto(session, photo)}
    />
  );
}

import { isVerdict } from '@runut/domain/shipment/qc';
import type { Shipment } from '@runut/domain/shipment/shipment';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../i18n/useFormat';
import { QC_LOOKS } from '../../../ui/Badge';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';

/** The latest decision and its reason. A return stays in view while the correction awaits QC. */
export function QcNotice({ shipment, onCorrect }: { shipment: Shipment; onCorrect?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const decision = shipment.history.filter(({ status }) => isVerdict(status)).at(-1);
  if (!decision || !isVerdict(decision.status)) return null;

  const { status, reason, actorName, at } = decision;
  const isCurrent = status === shipment.qcStatus;
  return (
    <Notice
      tone={isCurrent ? QC_LOOKS[status].tone : 'quiet'}
      icon={QC_LOOKS[status].icon}
      title={t(isCurrent ? `shipment.decided.${status}` : 'shipment.resubmitted')}
      action={
        onCorrect && { icon: 'pencil-outline', label: t('queue.correct'), onPress: onCorrect }
      }
    >
      {(reason !== null || status === 'returned') && (
        <Text selectable>{reason ?? t('shipment.noReason')}</Text>
      )}
      <Text variant="small" color="muted">
        {format.byline(actorName, at)}
      </Text>
    </Notice>
  );
}

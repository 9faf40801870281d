import { issuedRun } from '@runut/domain/label/ranges';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { LABELS_PER_PART, partCount, type LabelOrder } from '../../../services/labels/parts';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

/** What printing this order will do to its serials, and how to set the printer for it. */
export function OrderNotes({ order }: { order: LabelOrder }) {
  const { t } = useTranslation();
  const format = useFormat();
  const run = issuedRun(order.shipment, order.boxesPerLabel);
  const parts = partCount(order);
  const unissued = order.shipment.labelRuns.length > 0 ? 'another' : 'first';
  return (
    <>
      <Notice
        tone="quiet"
        icon="printer-outline"
        title={t('labels.paper')}
        text={t('labels.paperBody')}
      >
        {parts > 1 && (
          <Text variant="small">{t('labels.inParts', { parts, size: LABELS_PER_PART })}</Text>
        )}
      </Notice>
      <Notice
        tone={run ? 'good' : 'info'}
        text={
          run
            ? t('labels.serials.issued', { date: format.date(run.createdAt) })
            : t(`labels.serials.${unissued}`)
        }
      />
    </>
  );
}

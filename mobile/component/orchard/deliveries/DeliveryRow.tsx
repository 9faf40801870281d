import type { Delivery } from '@runut/domain/shipment/shipment';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { QcBadge } from '../../ui/Badge';
import { Row } from '../../ui/Row';

interface Props {
  delivery: Delivery & { lotCode?: string };
  onPress?: () => void;
}

export function DeliveryRow({ delivery, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const load = t('deliveries.load', {
    weight: format.kg(delivery.netWeightKg),
    date: format.date(delivery.plannedShipDate),
  });
  return (
    <Row
      icon="truck-outline"
      title={delivery.packingHouseName}
      lines={delivery.lotCode ? [delivery.lotCode, load] : [load]}
      onPress={onPress}
    >
      <QcBadge status={delivery.qcStatus} />
    </Row>
  );
}

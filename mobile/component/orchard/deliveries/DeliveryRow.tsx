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
  const lines = [
    delivery.lotCode ?? [],
    `${format.kg(delivery.netWeightKg)} · ${format.boxes(delivery.boxes)}`,
    t('deliveries.shipDate', { date: format.date(delivery.plannedShipDate) }),
  ].flat();
  return (
    <Row icon="truck-outline" title={delivery.packingHouseName} lines={lines} onPress={onPress}>
      <QcBadge status={delivery.qcStatus} />
    </Row>
  );
}

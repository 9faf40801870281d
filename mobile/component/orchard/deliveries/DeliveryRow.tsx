import type { Delivery } from '@runut/domain/shipment/shipment';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { useLoadWords } from '../../packing/shipments/useLoadWords';
import { QcBadge } from '../../ui/Badge';
import { Row } from '../../ui/Row';

interface Props {
  delivery: Delivery & { lotCode?: string };
  onPress?: () => void;
}

export function DeliveryRow({ delivery, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const loadWords = useLoadWords();
  const lines = [
    delivery.lotCode ?? [],
    loadWords([delivery]),
    t('deliveries.shipDate', { date: format.date(delivery.plannedShipDate) }),
  ].flat();
  return (
    <Row title={delivery.packingHouseName} lines={lines} onPress={onPress}>
      <QcBadge status={delivery.qcStatus} />
    </Row>
  );
}

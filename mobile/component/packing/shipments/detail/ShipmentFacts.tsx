import type { Shipment } from '@runut/domain/shipment/shipment';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../i18n/useFormat';
import { Card } from '../../../ui/Card';
import { Fact } from '../../../ui/Fact';
import { useLoadWords } from '../useLoadWords';

export function ShipmentFacts({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const loadWords = useLoadWords();
  return (
    <Card>
      <Fact label={t('shipment.buyerName')}>{shipment.buyerName}</Fact>
      <Fact label={t('shipment.destination')}>
        {`${shipment.destPort}, ${format.country(shipment.buyerCountry)}`}
      </Fact>
      <Fact label={t('shipment.sealNo')}>{shipment.sealNo}</Fact>
      <Fact label={t('shipment.plannedShipDate')}>{format.date(shipment.plannedShipDate)}</Fact>
      <Fact label={t('shipment.load')}>{loadWords(shipment.lots)}</Fact>
    </Card>
  );
}

import { boxedLots } from '@runut/domain/shipment/boxed-lots';
import type { Shipment } from '@runut/domain/shipment/shipment';
import { useTranslation } from 'react-i18next';
import { useGo } from '../../../../routes/useGo';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { LotCard } from './LotCard';

// Each lot fetches its thumbnails, so the rest have a screen that draws only those in view.
const SHOWN = 3;

export function FirstLots({ shipment: { id, lots } }: { shipment: Shipment }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <>
      <Text role="heading" variant="title">
        {t('shipment.lots', { count: lots.length })}
      </Text>
      {boxedLots(lots.slice(0, SHOWN)).map((lot) => (
        <LotCard key={lot.lotId} lot={lot} />
      ))}
      {lots.length > SHOWN && (
        <Button
          kind="outline"
          icon="magnify"
          label={t('shipment.allLots', { total: lots.length })}
          onPress={() => go.to('ShipmentLots', { id })}
        />
      )}
    </>
  );
}

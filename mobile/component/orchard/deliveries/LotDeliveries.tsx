import type { Delivery } from '@runut/domain/shipment/shipment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { DeliveryRow } from './DeliveryRow';

export function LotDeliveries({ deliveries }: { deliveries: readonly Delivery[] }) {
  const { t } = useTranslation();
  if (deliveries.length === 0) return null;
  return (
    <View className="gap-3">
      <Text role="heading" variant="title">
        {t('deliveries.ofLot')}
      </Text>
      {deliveries.map((delivery) => (
        <DeliveryRow key={delivery.id} delivery={delivery} />
      ))}
      <Text variant="small" color="muted">
        {t('deliveries.notYours')}
      </Text>
    </View>
  );
}

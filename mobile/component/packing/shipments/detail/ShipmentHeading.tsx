import { spacedContainerNo } from '@runut/domain/shipment/container';
import type { Shipment } from '@runut/domain/shipment/shipment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Local } from '../../../../services/database/records';
import { Notice } from '../../../ui/Notice';
import { RefusalNotice } from '../../../ui/RefusalNotice';
import { Text } from '../../../ui/Text';
import { StatusBadges } from '../StatusBadges';

/** Which container this is, and how far the user's last step with it has got. */
export function ShipmentHeading({ shipment }: { shipment: Local<Shipment> }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="headline" selectable className="shrink">
          {spacedContainerNo(shipment.containerNo)}
        </Text>
        <View
          role="status"
          aria-label={t('shipments.status')}
          className="shrink flex-row flex-wrap gap-1.5"
        >
          <StatusBadges shipment={shipment} />
        </View>
      </View>
      {shipment.pendingStatus && (
        <Notice
          tone="quiet"
          icon="cloud-upload-outline"
          title={t('shipment.pendingTitle')}
          text={t('shipment.pendingBody')}
        />
      )}
      <RefusalNotice recordId={shipment.id} />
    </>
  );
}

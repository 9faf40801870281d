import { may } from '@runut/domain/account/permissions';
import { QC_STATUSES } from '@runut/domain/shipment/qc';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import { useGo } from '../../../routes/useGo';
import type { Summary } from '../../../services/database/summary';
import { QC_LOOKS } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TONES } from '../../ui/tones';
import { EmptyCard } from './EmptyCard';

/** Shipments by QC status. Each status opens its list. */
export function ShipmentsCard({ shipments }: Pick<Summary, 'shipments'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const list = may(useUser().role, 'seeShipments') ? 'Shipments' : 'Deliveries';
  const present = QC_STATUSES.filter((status) => status in shipments);
  if (present.length === 0)
    return <EmptyCard title={t(`home.${list}`)} text={t(`home.no${list}`)} />;
  return (
    <View className="gap-2">
      <Text role="heading" variant="strong">
        {t(`home.${list}`)}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {present.map((qcStatus) => {
          const { icon, tone } = QC_LOOKS[qcStatus];
          const { ground, color } = TONES[tone];
          return (
            <Pressable
              key={qcStatus}
              role="button"
              onPress={() => go.to(list, { qcStatus })}
              className={`min-w-12 grow items-center rounded-2xl px-2 py-2 active:opacity-60 ${ground}`}
            >
              <View className="flex-row items-center gap-1">
                <Icon name={icon} color={color} size={18} />
                <Text variant="strong" color={color}>
                  {format.number(shipments[qcStatus] ?? 0)}
                </Text>
              </View>
              <Text variant="tag" color={color}>
                {t(`qc.${qcStatus}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

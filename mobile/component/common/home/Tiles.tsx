import { may, type Permission } from '@runut/domain/account/permissions';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import { useGo, type Destination } from '../../../routes/useGo';
import type { Counts } from '../../../services/database/summary';
import { HOLD_ICON } from '../../quarantine/holds/targets';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const TILES: { count: keyof Counts; icon: IconName; who: Permission; opens: Destination }[] = [
  { count: 'orchards', icon: 'tree-outline', who: 'seeOrchards', opens: ['Orchards'] },
  { count: 'houses', icon: 'warehouse', who: 'seeShipments', opens: ['Houses'] },
  {
    count: 'lotsThisMonth',
    icon: 'basket-outline',
    who: 'useApp',
    opens: ['Lots', { period: 'thisMonth' }],
  },
  { count: 'holds', icon: HOLD_ICON, who: 'inspect', opens: ['Holds'] },
];

export function Tiles({ counts }: { counts: Counts }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { role } = useUser();
  return (
    <View className="flex-row flex-wrap gap-3">
      {TILES.filter(({ who }) => may(role, who)).map(({ count, icon, opens }) => (
        <Pressable
          key={count}
          role="button"
          onPress={() => go.to(...opens)}
          className="grow basis-2/5 rounded-3xl border border-line bg-white px-4 py-3 active:bg-field"
        >
          <View className="flex-row flex-wrap-reverse items-center justify-between">
            <Text variant="headline" maxFontSizeMultiplier={1.3}>
              {format.number(counts[count])}
            </Text>
            <Icon name={icon} color="plum" size={26} />
          </View>
          <Text variant="label" color="muted">
            {t(`home.count.${count}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

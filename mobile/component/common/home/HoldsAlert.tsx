import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useGo } from '../../../routes/useGo';
import { HOLD_ICON } from '../../quarantine/holds/targets';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

/** Officers have a tile for holds. Anyone else hears of them only while one stands. */
export function HoldsAlert({ count }: { count: number }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Pressable
      role="button"
      onPress={() => go.to('Holds')}
      className="min-h-12 flex-row items-center gap-3 rounded-3xl bg-bad-soft px-4 py-2 active:opacity-60"
    >
      <Icon name={HOLD_ICON} color="bad" size={20} />
      <Text variant="label" color="bad" className="flex-1">
        {t('home.holds', { count })}
      </Text>
      <Icon name="chevron-right" color="bad" />
    </Pressable>
  );
}

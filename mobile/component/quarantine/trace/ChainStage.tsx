import type { Stage } from '@runut/domain/evidence/trace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Unfolding } from '../../ui/Unfolding';
import { STAGE_ICONS, type StageName } from './stages';

interface Props<Item> {
  name: StageName;
  stage: Stage<Item>;
  /** A total, beside the heading. */
  sum?: string;
  children(item: Item): ReactNode;
}

/** One stage of the chain: its knot on the rail, and its records beside it. */
export function ChainStage<Item>({ name, stage: { items, total }, sum, children }: Props<Item>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row gap-2.5">
      <View className="items-center">
        <View className="h-8 w-8 items-center justify-center rounded-full bg-plum">
          <Icon name={STAGE_ICONS[name]} color="white" size={18} />
        </View>
        {name !== 'destinations' && <View className="w-0.5 grow bg-plum" />}
      </View>
      <View className="flex-1 gap-2 pb-4">
        <View className="min-h-8 flex-row flex-wrap content-center items-center justify-between gap-x-3">
          <Text role="heading" variant="strong" color="plum">
            {t(`trace.stage.${name}`, { count: total })}
          </Text>
          {total > 0 && sum !== undefined && (
            <Text variant="label" color="muted">
              {sum}
            </Text>
          )}
        </View>
        {total === 0 && (
          <Text variant="small" color="muted">
            {t('trace.noneYet')}
          </Text>
        )}
        <Unfolding items={items} first={3}>
          {children}
        </Unfolding>
        {total > items.length && (
          <Text variant="small" color="muted">
            {t('trace.cut', { shown: format.number(items.length), total: format.number(total) })}
          </Text>
        )}
      </View>
    </View>
  );
}

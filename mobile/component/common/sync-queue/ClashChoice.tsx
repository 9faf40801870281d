import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import type { Clash, Side } from '../../../services/records/clash';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useQueueWords } from './useQueueWords';
import { useValueWords } from './useValueWords';

interface Props {
  clash: Clash;
  field: string;
  chosen: Side | undefined;
  onChoose(side: Side): void;
}

/** Both values of one field. */
export function ClashChoice({ clash: { entry, mine, theirs }, field, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const caption = useQueueWords().fields([field]);
  const write = useValueWords();
  const sides = [
    { side: 'mine', value: write(field, mine, theirs), at: entry.queuedAt },
    { side: 'theirs', value: write(field, theirs, mine), at: String(theirs.updatedAt) },
  ] as const;

  return (
    <View role="radiogroup" aria-label={caption} className="gap-2">
      <Text variant="label">{caption}</Text>
      {sides.map(({ side, value, at }) => (
        <Pressable
          key={side}
          role="radio"
          aria-checked={side === chosen}
          onPress={() => onChoose(side)}
          className={`flex-row items-center gap-3 rounded-2xl border-2 p-3 active:opacity-70 ${side === chosen ? 'border-plum bg-plum-soft' : 'border-line bg-white'}`}
        >
          {side === chosen ? (
            <Icon name="radiobox-marked" color="plum" />
          ) : (
            <Icon name="radiobox-blank" color="muted" />
          )}
          <View className="flex-1">
            <Text variant="strong">{value}</Text>
            <Text variant="small" color="muted">
              {t(`clash.${side}`, { when: format.dateTime(at) })}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

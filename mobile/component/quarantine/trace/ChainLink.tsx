import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

interface Props {
  title: string;
  lines: string[];
  /** The trace began here. */
  isStart?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

/** One record, tied to the rail on its left. A destination lies past the rail's end, and opens nothing. */
export function ChainLink({ title, lines, isStart = false, onPress, children }: Props) {
  const frame = `gap-2 rounded-2xl border p-3 ${isStart ? 'border-durian bg-durian-soft' : 'border-line bg-white'}`;
  const content = (
    <>
      <View className="flex-row gap-1">
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {lines.map((line, place) => (
            <Text key={place} variant="small" color="muted">
              {line}
            </Text>
          ))}
        </View>
        {onPress && <Icon name="chevron-right" color="muted" />}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View className={frame}>{content}</View>;
  return (
    <View>
      <View className="absolute -left-[26px] top-6 h-0.5 w-[26px] bg-plum" />
      <Pressable role="button" onPress={onPress} className={`${frame} active:opacity-60`}>
        {content}
      </Pressable>
    </View>
  );
}

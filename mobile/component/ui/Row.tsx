import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  title: string;
  lines?: readonly string[];
  onPress?: () => void;
  /** Badges. */
  children?: ReactNode;
}

/** One record in a list, or one choice in a menu. */
export const Row = ({ icon, title, lines = [], onPress, children }: Props) => (
  <Card onPress={onPress} className="flex-row items-center">
    {icon && (
      <View className="h-11 w-11 items-center justify-center rounded-full bg-plum-soft">
        <Icon name={icon} color="plum" />
      </View>
    )}
    <View className="flex-1">
      <Text variant="strong">{title}</Text>
      {lines.map((line, index) => (
        <Text key={index} variant="small" color="muted">
          {line}
        </Text>
      ))}
      {/* An offset, since padding would take room when every badge draws nothing. */}
      <View className="top-1 flex-row flex-wrap gap-1.5">{children}</View>
    </View>
    {onPress && <Icon name="chevron-right" color="muted" />}
  </Card>
);

import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../Icon';
import { Text } from '../Text';
import { Illustration } from './Illustration';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export const EmptyState = ({ icon, title, hint, children }: Props) => (
  <View className="grow items-center justify-center gap-2 px-6 py-6">
    <Illustration icon={icon} />
    <Text variant="title" className="text-center">
      {title}
    </Text>
    {hint !== undefined && (
      <Text color="muted" className="text-center">
        {hint}
      </Text>
    )}
    <View className="gap-2 pt-2">{children}</View>
  </View>
);

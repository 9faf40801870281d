import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A caption and its value, side by side while both fit. */
export const Fact = ({ label, children }: { label: string; children: ReactNode }) => (
  <View className="flex-row flex-wrap items-center justify-between gap-x-4">
    <Text variant="small" color="muted">
      {label}
    </Text>
    {typeof children === 'string' ? (
      <Text variant="strong" selectable className="max-w-full shrink">
        {children}
      </Text>
    ) : (
      children
    )}
  </View>
);

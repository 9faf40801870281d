import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface Props {
  title?: string;
  onPress?: () => void;
  className?: string;
  children: ReactNode;
}

export function Card({ title, onPress, className = '', children }: Props) {
  const frame = `gap-3 rounded-2xl border border-line bg-white p-4 ${className}`;
  const content = (
    <>
      {title !== undefined && (
        <Text role="heading" variant="strong">
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className={`${frame} active:bg-field`}>
      {content}
    </Pressable>
  ) : (
    <View className={frame}>{content}</View>
  );
}

import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';

const FRAME = 'min-h-12 flex-row items-center gap-3 border-t border-ink/10 px-4 py-2.5';

interface Props {
  icon: IconName;
  onPress?: () => void;
  children: ReactNode;
}

export function PanelRow({ icon, onPress, children }: Props) {
  const content = (
    <>
      <Icon name={icon} color="muted" />
      <View className="flex-1 gap-1">{children}</View>
    </>
  );
  if (!onPress) return <View className={FRAME}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${FRAME} active:opacity-60`}>
      {content}
      <Icon name="chevron-right" color="muted" />
    </Pressable>
  );
}

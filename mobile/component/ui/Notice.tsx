import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

const ICONS: Record<Tone, IconName> = {
  quiet: 'information-outline',
  info: 'information-outline',
  good: 'check-circle-outline',
  warn: 'alert-outline',
  bad: 'alert-circle-outline',
};

interface Props {
  tone: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  /** What the user can do about it. */
  action?: { label: string; icon?: IconName; busy?: boolean; onPress(): void };
  children?: ReactNode;
}

export const Notice = ({ tone, icon = ICONS[tone], title, text, action, children }: Props) => (
  <View
    role={tone === 'bad' ? 'alert' : undefined}
    className={`flex-row gap-3 rounded-2xl p-4 ${TONES[tone].ground}`}
  >
    <Icon name={icon} color={TONES[tone].color} />
    <View className="flex-1 justify-center gap-1">
      {title !== undefined && <Text variant="strong">{title}</Text>}
      {text !== undefined && <Text variant="small">{text}</Text>}
      {children}
      {action && <Button kind="outline" className="mt-2" {...action} />}
    </View>
  </View>
);

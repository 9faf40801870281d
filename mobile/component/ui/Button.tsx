import { Pressable, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { COLORS, type Color } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  primary: { frame: 'border-ink bg-ink', color: 'white' },
  accent: { frame: 'border-durian bg-durian', color: 'ink' },
  outline: { frame: 'border-outline bg-white', color: 'ink' },
  danger: { frame: 'border-outline bg-white', color: 'bad' },
  plain: { frame: 'border-transparent', color: 'plum' },
  onDark: { frame: 'border-transparent', color: 'white' },
} satisfies Record<string, { frame: string; color: Color }>;

const DISABLED = { frame: 'border-quiet-soft bg-quiet-soft', color: 'muted' } as const;

interface Props {
  label: string;
  onPress(): void;
  /** A screen has one `primary`. */
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  /** Say why, in words beside the button. */
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  disabled = false,
  className = '',
}: Props) {
  const { frame, color } = disabled ? DISABLED : KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-[25px] border px-4 py-2 active:opacity-70 ${frame} ${className}`}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator size={18} color={COLORS[color]} />
        </View>
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

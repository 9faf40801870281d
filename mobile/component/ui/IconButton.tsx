import { Pressable } from 'react-native';
import type { Color } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

const KINDS = {
  filled: { frame: 'h-12 w-12 bg-field', color: 'ink' },
  plain: { frame: 'h-12 w-12', color: 'muted' },
  onDark: { frame: 'h-12 w-12 bg-night-card', color: 'white' },
  /** The round add button, which floats over a list. */
  floating: { frame: 'absolute bottom-4 right-5 h-16 w-16 bg-ink', color: 'white' },
} satisfies Record<string, { frame: string; color: Color }>;

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  disabled?: boolean;
}

export const IconButton = ({ icon, label, onPress, kind = 'filled', disabled = false }: Props) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    className={`items-center justify-center rounded-full active:opacity-60 ${KINDS[kind].frame} ${disabled ? 'opacity-40' : ''}`}
  >
    <Icon name={icon} color={KINDS[kind].color} size={kind === 'plain' ? 22 : 26} />
  </Pressable>
);

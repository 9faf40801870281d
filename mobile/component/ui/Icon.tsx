import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { COLORS, type Color } from '../../constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = ({ name, color = 'ink', size = 22 }: Props) => (
  <MaterialCommunityIcons name={name} color={COLORS[color]} size={size} aria-hidden />
);

import { loadAsync } from 'expo-font';
import { Text } from 'react-native';
import glyphs from '../../assets/icons/glyphs.json';
import font from '../../assets/icons/icons.ttf';
import { COLORS, type Color } from '../../constants/theme';

/**
 * The font holds only the Material Design Icons that the app names. To use another, write its
 * whole name in quotes and run `npm run artwork -w dev`.
 */
export type IconName = keyof typeof glyphs;

const FAMILY = 'RunutIcons';

// Not @expo/vector-icons: wherever that is installed, Paper bundles its whole 1.3 MB font.
export const loadIcons = () => loadAsync(FAMILY, font);

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = ({ name, color = 'ink', size = 22 }: Props) => (
  <Text
    aria-hidden
    selectable={false}
    allowFontScaling={false}
    style={{ fontFamily: FAMILY, fontWeight: 'normal', fontSize: size, color: COLORS[color] }}
  >
    {name in glyphs && String.fromCodePoint(glyphs[name])}
  </Text>
);

import { Text as NativeText, type TextProps } from 'react-native';
import { COLORS, type Color } from '../../constants/theme';

const VARIANTS = {
  figure: 'text-3xl font-bold',
  headline: 'text-2xl font-bold',
  title: 'text-lg font-semibold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-medium',
  small: 'text-sm',
  tag: 'text-xs font-medium',
};

// On a phone NativeWind renders a view a second time whenever its `style` is a new object.
const COLOR_STYLES = Object.fromEntries(
  Object.entries(COLORS).map(([name, color]) => [name, { color }]),
);

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANTS;
  color?: Color;
  className?: string;
}

export const Text = ({ variant = 'body', color = 'ink', className = '', ...props }: Props) => (
  <NativeText
    className={`${VARIANTS[variant]} ${className}`}
    style={COLOR_STYLES[color]}
    {...props}
  />
);

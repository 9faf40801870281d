import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO } from '../../../constants/logo';
import { COLORS } from '../../../constants/theme';
import { Text } from '../../ui/Text';

export const Brand = () => (
  <View className="flex-row items-center justify-center gap-3">
    <View aria-hidden>
      <Svg width={52} height={52} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
        <Rect width={LOGO.size} height={LOGO.size} rx={LOGO.radius} fill={COLORS.plum} />
        <Path
          d={LOGO.path}
          fill="none"
          stroke={COLORS.durian}
          strokeWidth={LOGO.stroke}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
    <Text role="heading" variant="figure">
      Runut
    </Text>
  </View>
);

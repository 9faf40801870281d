import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { COLORS } from '../../../constants/theme';
import { Icon, type IconName } from '../Icon';

/** A trail over hills under the sun, leading to the icon of what is missing. */
export const Illustration = ({ icon }: { icon: IconName }) => (
  <View aria-hidden className="h-[150px] w-[220px] items-center justify-center">
    <View className="absolute">
      <Svg width={220} height={150}>
        <Circle cx={166} cy={42} r={30} fill={COLORS['durian-soft']} />
        <Circle cx={166} cy={42} r={18} fill={COLORS.durian} />
        <Path d="M6 128Q44 44 96 96Q150 34 214 128Z" fill={COLORS['plum-soft']} />
        <Ellipse cx={110} cy={128} rx={104} ry={12} fill={COLORS['quiet-soft']} />
        <Path
          d="M28 128Q64 140 84 128T150 130T196 126"
          fill="none"
          stroke={COLORS.plum}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
        <Circle cx={110} cy={75} r={40} fill={COLORS.white} stroke={COLORS.line} strokeWidth={2} />
      </Svg>
    </View>
    <View>
      <Icon name={icon} color="plum" size={42} />
    </View>
  </View>
);

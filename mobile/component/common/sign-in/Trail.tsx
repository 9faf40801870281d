import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { COLORS } from '../../../constants/theme';

const ROUTE = 'M-10 190C40 190 60 160 110 160S220 80 300 80s110 80 190 80c50 0 70-40 120-40';
const TREE =
  'M110 188v-30m0 12 10-9M98 172a14 14 0 0 1-5-26 17 17 0 0 1 34 0 14 14 0 0 1-5 26M98 188h24';
const BOX = 'm300 54 25 12v28l-25 12-25-12V66zm-25 12 25 12 25-12m-25 12v28';
const CONTAINER = 'M460 143h60v34h-60zm12 9v16m12-16v16m12-16v16m12-16v16';

/** The way from tree to box to container. */
export const Trail = () => (
  <View aria-hidden className="aspect-[2.5] w-full overflow-hidden rounded-3xl bg-plum">
    <Svg width="100%" height="100%" viewBox="0 0 600 240">
      <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        <Path d={ROUTE} stroke={COLORS.durian} strokeWidth={5} strokeDasharray="0.1 14" />
        <Circle cx={110} cy={160} r={52} fill={COLORS['plum-soft']} />
        <Circle cx={300} cy={80} r={52} fill={COLORS['plum-soft']} />
        <Circle cx={490} cy={160} r={52} fill={COLORS.durian} />
        <Path d={TREE} stroke={COLORS.plum} />
        <Path d={BOX} stroke={COLORS.plum} />
        <Path d={CONTAINER} stroke={COLORS.ink} />
      </G>
    </Svg>
  </View>
);

import type { PhotoStamp } from '@runut/domain/photo/photo';
import { bannerLines, bannerMeasures } from '@runut/domain/photo/stamp';
import { Text, View } from 'react-native';
import { COLORS } from '../../../constants/theme';
import type { Size } from '../../../services/device/images';

/** Lies along the bottom of a picture of this size. The phone's text size does not change it. */
export function Banner({ stamp, picture }: { stamp: PhotoStamp; picture: Size }) {
  const { padding, ...type } = bannerMeasures(picture);
  return (
    <View className="absolute inset-x-0 bottom-0 bg-night-card" style={{ padding }}>
      {bannerLines(stamp).map((line, index) => (
        <Text
          key={index}
          aria-hidden
          allowFontScaling={false}
          style={{ ...type, color: COLORS.white, fontWeight: 'bold' }}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

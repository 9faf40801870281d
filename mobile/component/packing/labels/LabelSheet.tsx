import { facesOf, PAGE, type LabelDrawing } from '@runut/domain/label/drawing';
import { QR_ERROR_CORRECTION } from '@runut/domain/label/qr';
import { useFonts } from 'expo-font';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Rect, Text } from 'react-native-svg';
import { FONT_FILES } from '../../../assets/fonts';

interface Props {
  drawing: LabelDrawing;
  width: number;
}

function Ink({ drawing, width }: Props) {
  const { texts, rules, qrPlace, qrCode } = drawing;
  const [hasFonts, fontError] = useFonts(
    Object.fromEntries(facesOf(drawing).map((face) => [`label-${face}`, FONT_FILES[face]])),
  );
  if (!hasFonts && !fontError) return null;

  const scale = width / PAGE.width;
  return (
    <>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PAGE.width} ${PAGE.height}`}>
        {rules.map((box, index) => (
          <Rect key={index} {...box} />
        ))}
        {texts.map(({ text, face, x, y, size }, index) => (
          <Text
            key={index}
            transform={`translate(${x} ${y})`}
            fontSize={size}
            fontFamily={`label-${face}`}
          >
            {text}
          </Text>
        ))}
      </Svg>
      {qrCode && (
        <View className="absolute" style={{ left: qrPlace.x * scale, top: qrPlace.y * scale }}>
          <QRCode value={qrCode.url} ecl={QR_ERROR_CORRECTION} size={qrPlace.side * scale} />
        </View>
      )}
    </>
  );
}

/** A label on the screen, drawn from the same description and faces as its PDF. */
export const LabelSheet = ({ drawing, width, label }: Props & { label: string }) => (
  <View
    accessible
    role="img"
    aria-label={label}
    className="rounded-lg bg-white"
    style={{ width, height: (width * PAGE.height) / PAGE.width }}
  >
    {/* useFonts loads only what it is first given. */}
    <Ink key={facesOf(drawing).join()} drawing={drawing} width={width} />
  </View>
);

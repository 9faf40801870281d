import type { PhotoStamp } from '@runut/domain/photo/photo';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Image, PixelRatio, View } from 'react-native';
import { useDevice } from '../../../app/context';
import type { Imprint } from '../../../services/capture/develop';
import type { Picture, Snapshot } from '../../../services/device/images';
import { Banner } from './Banner';

interface Props {
  picture: Picture;
  stamp: PhotoStamp;
  resolve(snapshot: Promise<Snapshot>): void;
  reject(error: Error): void;
}

const nextFrame = () => new Promise(requestAnimationFrame);

function Easel({ picture, stamp, resolve, reject }: Props) {
  const { images } = useDevice();
  const view = useRef<ComponentRef<typeof View>>(null);
  // A view is drawn at the screen's density, so this size gives exactly the picture's pixels.
  const density = PixelRatio.get();
  const size = { width: picture.width / density, height: picture.height / density };

  useEffect(() => () => reject(new Error('The camera was closed')), [reject]);

  // A picture is reported loaded before it is drawn, and a snapshot in between would be blank.
  const flatten = () =>
    resolve(
      nextFrame()
        .then(nextFrame)
        .then(() => images.snapshot(view)),
    );

  return (
    <View ref={view} aria-hidden collapsable={false} className="absolute left-0 top-0" style={size}>
      <Image
        source={{ uri: picture.uri }}
        fadeDuration={0}
        resizeMethod="none"
        onLoad={flatten}
        onError={() => reject(new Error('The photo could not be read'))}
        style={size}
      />
      <Banner stamp={stamp} picture={size} />
    </View>
  );
}

/** Only a mounted view can be flattened: render `easel` behind the screen, and `imprint` uses it. */
export function useEasel() {
  const [easel, setEasel] = useState<ReactElement>();
  const imprint: Imprint = (picture, stamp) =>
    new Promise<Snapshot>((resolve, reject) =>
      setEasel(<Easel picture={picture} stamp={stamp} resolve={resolve} reject={reject} />),
    ).finally(() => setEasel(undefined));
  return { imprint, easel };
}

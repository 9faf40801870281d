import { useRoute } from '@react-navigation/native';
import type { Params } from '@runut/mobile/routes/params';
import { ExpoCamera, type CameraProps } from '@runut/mobile/services/device/camera';
import type { Picture } from '@runut/mobile/services/device/images';
import { useLotQuery } from '@runut/mobile/store/records';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { readConditions, useConditions } from '../conditions';
import { harvestScene } from '../scene';

const OPAQUE = 0xff000000;

function noise(width: number, height: number): ImageData {
  const pixels = new Uint32Array(width * height).map(() => OPAQUE + Math.random() * 0xffffff);
  return new ImageData(new Uint8ClampedArray(pixels.buffer), width);
}

async function photograph(scene: HTMLImageElement | null): Promise<Picture> {
  const { width, height, isNoise } = readConditions().shot;
  const canvas = new OffscreenCanvas(width, height);
  const film = canvas.getContext('2d');
  if (!scene || !film) throw new Error('The camera is closed');
  const sceneHeight = (width * scene.naturalHeight) / scene.naturalWidth;
  if (isNoise) film.putImageData(noise(width, height), 0, 0);
  else
    film.drawImage(
      await createImageBitmap(scene),
      0,
      (height - sceneHeight) / 2,
      width,
      sceneHeight,
    );
  const file = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(file), width, height };
}

/** Looks at a basket of the lot's own fruit, a different one each time it is opened. */
function SimulatedCamera({ shutter, onReady }: CameraProps) {
  const { lotId } = useRoute().params as Params['PhotoCapture'];
  const commodity = useLotQuery(lotId).data?.commodity ?? 'other';
  const [seed] = useState(Math.random);
  const scene = useRef<HTMLImageElement>(null);
  const drawing = useMemo(
    () => encodeURIComponent(harvestScene({ commodity, seed })),
    [commodity, seed],
  );
  useImperativeHandle(shutter, () => ({ take: () => photograph(scene.current) }));
  return (
    <img
      ref={scene}
      alt=""
      src={`data:image/svg+xml,${drawing}`}
      onLoad={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const PanelCamera = (props: CameraProps) =>
  useConditions().camera === 'browser' ? <ExpoCamera {...props} /> : <SimulatedCamera {...props} />;

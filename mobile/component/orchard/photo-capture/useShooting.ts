import { usePreventRemove } from '@react-navigation/native';
import type { PhotoStamp } from '@runut/domain/photo/photo';
import { useEffect, useRef, useState } from 'react';
import { useDevice, useSession } from '../../../app/context';
import { useGo } from '../../../routes/useGo';
import { develop } from '../../../services/capture/develop';
import type { Shutter } from '../../../services/device/camera';
import { addPhoto, type TakenPhoto } from '../../../services/records/photos';
import { useAction } from '../../ui/feedback/useAction';
import { useEasel } from './useEasel';

/** Takes one photo, keeps it, and returns to the lot. */
export function useShooting(lotId: string) {
  const device = useDevice();
  const session = useSession();
  const { back } = useGo();
  const { easel, imprint } = useEasel();
  const shutter = useRef<Shutter>(null);
  const [isDeveloping, setDeveloping] = useState(false);
  const [isKept, setKept] = useState(false);

  const { run: shoot, busy } = useAction(async (stamp: PhotoStamp) => {
    const shot = await shutter.current?.take();
    if (!shot) return;
    setDeveloping(true);
    const keep = (photo: TakenPhoto) => addPhoto(session, lotId, photo);
    await develop({ ...device, imprint }, shot, stamp, keep).finally(() => setDeveloping(false));
    setKept(true);
  });

  // The banner is drawn on this screen, so leaving it halfway would lose the photo.
  usePreventRemove(isDeveloping, () => undefined);
  useEffect(() => {
    if (isKept) back();
  }, [isKept, back]);

  return { shutter, easel, shoot, isBusy: busy || isKept };
}

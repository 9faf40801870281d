import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { LotPhoto } from '../../../services/database/photos';
import { useSyncedAt } from '../../../store/hooks';
import { usePhotoUriQuery } from '../../../store/records';
import { Icon } from '../../ui/Icon';

const HEIGHT = 152;
const UPRIGHT = 3 / 4;

/** The whole photo at its own proportions, since any crop would cut its banner. */
export function Thumbnail({
  photo: { id, isOwn, stamp },
  label,
}: {
  photo: LotPhoto;
  label: string;
}) {
  const {
    data: uri,
    error,
    refetch,
  } = usePhotoUriQuery(stamp ? { id, isOwn, size: 'thumbnail' } : skipToken);
  const [proportion, setProportion] = useState(UPRIGHT);
  const placeholder = stamp ? 'image-outline' : 'cellphone-arrow-down';

  useEffect(() => {
    if (uri) Image.getSize(uri, (width, height) => setProportion(width / height));
  }, [uri]);

  // A sync that succeeds shows that the server is in reach again.
  const lastSyncedAt = useSyncedAt();
  const retry = useEffectEvent(() => void (error && refetch()));
  useEffect(() => retry(), [lastSyncedAt]);

  return (
    <View
      role="img"
      aria-label={label}
      className="min-w-12 max-w-72 items-center justify-center overflow-hidden rounded-lg bg-quiet-soft"
      style={{ height: HEIGHT, width: HEIGHT * proportion }}
    >
      <Icon name={error ? 'cloud-off-outline' : placeholder} color="muted" size={28} />
      {uri !== undefined && (
        <Image
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

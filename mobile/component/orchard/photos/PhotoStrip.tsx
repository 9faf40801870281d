import { may } from '@runut/domain/account/permissions';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';
import { useUser } from '../../../app/context';
import { useGo } from '../../../routes/useGo';
import { LowAccuracyBadge } from '../../common/location/PlaceBadges';
import { NoPhotoBadge, UploadBadge } from './PhotoBadges';
import { Thumbnail } from './Thumbnail';
import { useLotPhotos } from './useLotPhotos';

/** A lot's photos in a row. Each is fetched as it nears the screen, and opens the viewer. */
export function PhotoStrip({ lotId }: { lotId: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const isGrower = may(useUser().role, 'grow');
  const photos = useLotPhotos(lotId);

  if (!photos) return null;
  if (photos.length === 0) return <NoPhotoBadge />;
  return (
    <FlatList
      horizontal
      data={photos}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ gap: 8 }}
      renderItem={({ item: photo, index }) => (
        <Pressable
          role="button"
          onPress={() => go.to('PhotoViewer', { lotId, photoId: photo.id })}
          className="gap-1.5 active:opacity-70"
        >
          <Thumbnail
            photo={photo}
            label={t('photos.position', { position: index + 1, total: photos.length })}
          />
          {(isGrower || !photo.stamp) && <UploadBadge photo={photo} />}
          {photo.stamp && <LowAccuracyBadge place={photo.stamp} />}
        </Pressable>
      )}
    />
  );
}

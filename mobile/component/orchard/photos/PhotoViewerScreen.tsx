import { bannerLines } from '@runut/domain/photo/stamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import type { Params } from '../../../routes/params';
import type { LotPhoto } from '../../../services/database/photos';
import { retryPhoto } from '../../../services/records/photos';
import { LowAccuracyBadge } from '../../common/location/PlaceBadges';
import { Badge } from '../../ui/Badge';
import { useAction } from '../../ui/feedback/useAction';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { RefusalNotice } from '../../ui/RefusalNotice';
import { Footer, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { FullPhoto } from './FullPhoto';
import { UploadBadge } from './PhotoBadges';
import { RemovePhotoButton } from './RemovePhotoButton';
import { useLotPhotos } from './useLotPhotos';

function Marks({ photo }: { photo: LotPhoto }) {
  const { t } = useTranslation();
  const { stamp } = photo;
  return (
    <View className="flex-1 flex-row flex-wrap justify-center gap-1.5">
      {photo.isOwn && <UploadBadge photo={photo} />}
      {stamp && <LowAccuracyBadge place={stamp} />}
      {stamp?.mocked && <Badge tone="bad" icon="alert-outline" label={t('photos.mocked')} />}
    </View>
  );
}

function FailedUpload({ photo: { id, uploadState, failure } }: { photo: LotPhoto }) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const retry = useAction(() => retryPhoto(session, id));
  if (uploadState !== 'failed' || !failure) return <RefusalNotice recordId={id} />;
  return (
    <Notice
      tone="bad"
      text={format.failure(failure)}
      action={{ label: t('photos.retry'), busy: retry.busy, onPress: retry.run }}
    />
  );
}

export function PhotoViewerScreen({ lotId, photoId }: Params['PhotoViewer']) {
  const { t } = useTranslation();
  const [shownId, setShownId] = useState(photoId);
  const photos = useLotPhotos(lotId);
  const index = photos?.findIndex(({ id }) => id === shownId) ?? -1;
  const photo = photos?.[index];

  if (!photo) {
    return (
      <Screen dark title={t('photos.title')}>
        <View className="flex-1 justify-center px-5">
          {photos && <Notice tone="quiet" text={t('photos.gone')} />}
        </View>
      </Screen>
    );
  }

  const title = t('photos.position', { position: index + 1, total: photos.length });
  const arrow = (way: 'previous' | 'next', to: LotPhoto | undefined) =>
    photos.length > 1 && (
      <IconButton
        kind="onDark"
        icon={way === 'next' ? 'arrow-right' : 'arrow-left'}
        label={t(`photos.${way}`)}
        disabled={!to}
        onPress={() => setShownId(to?.id ?? shownId)}
      />
    );

  return (
    <Screen dark title={title}>
      <FullPhoto key={photo.id} photo={photo} label={title} />
      <Footer>
        {photo.stamp && (
          <Text variant="tag" color="night-muted" selectable className="text-center">
            {t('photos.onRecord', { stamp: bannerLines(photo.stamp).slice(0, 2).join('\n') })}
          </Text>
        )}
        <FailedUpload photo={photo} />
        <RemovePhotoButton photo={photo} />
        <View className="flex-row items-center gap-2">
          {arrow('previous', photos[index - 1])}
          <Marks photo={photo} />
          {arrow('next', photos[index + 1])}
        </View>
      </Footer>
    </Screen>
  );
}

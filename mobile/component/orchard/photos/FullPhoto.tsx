import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { COLORS } from '../../../constants/theme';
import { useFormat } from '../../../i18n/useFormat';
import type { LotPhoto } from '../../../services/database/photos';
import { usePhotoUriQuery } from '../../../store/records';
import { Notice } from '../../ui/Notice';
import { Zoomable } from './Zoomable';

/** The photo as it was stored, or why it cannot be shown. */
export function FullPhoto({
  photo: { id, isOwn, stamp },
  label,
}: {
  photo: LotPhoto;
  label: string;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    data: uri,
    error,
    refetch,
  } = usePhotoUriQuery(stamp ? { id, isOwn, size: 'full' } : skipToken);

  if (uri) {
    return (
      <Zoomable>
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="none"
          style={StyleSheet.absoluteFill}
        />
      </Zoomable>
    );
  }
  return (
    <View className="flex-1 justify-center px-5">
      {!stamp && (
        <Notice
          tone="warn"
          icon="cellphone-arrow-down"
          title={t('photos.awaited')}
          text={t('photos.awaitedHint')}
        />
      )}
      {error && (
        <Notice
          tone="bad"
          title={t('common.loadFailed')}
          text={format.failure(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {stamp && !error && (
        <ActivityIndicator aria-label={t('common.loading')} color={COLORS.durian} />
      )}
    </View>
  );
}

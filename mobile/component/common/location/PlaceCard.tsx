import { isFarFromIndonesia, writePoint } from '@runut/domain/input/coordinates';
import type { Place, Point } from '@runut/domain/place/location';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice, useEnvironment } from '../../../app/context';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { AccuracyBadges } from './PlaceBadges';
import { usePlaceWords } from './usePlaceWords';

interface Props {
  place: Place;
  /** Makes the pin draggable. */
  onMove?: (pin: Point) => void;
}

/** A place on the map and in words. The words are complete without a map key or tiles. */
export function PlaceCard({ place, onMove }: Props) {
  const { t } = useTranslation();
  const words = usePlaceWords();
  const { PinMap } = useDevice();
  const { hasMapKey } = useEnvironment();
  return (
    <View className="overflow-hidden rounded-2xl border border-line">
      {hasMapKey && (
        <View className={`bg-quiet-soft ${onMove ? 'h-48' : 'h-36'}`}>
          <PinMap pin={place} label={t('place.pin')} onMove={onMove} />
        </View>
      )}
      <View className="gap-1 p-4">
        <Text variant="strong" selectable>
          {writePoint(place)}
        </Text>
        <Text variant="small" color="muted">
          {words.hemispheres(place)}
        </Text>
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          {place.locationSource === 'manual' && (
            <Badge tone="quiet" icon="gesture-tap" label={t('place.byHand')} />
          )}
          {place.accuracyM !== null && <AccuracyBadges accuracyM={place.accuracyM} />}
          {isFarFromIndonesia(place) && (
            <Badge tone="warn" icon="alert-outline" label={t('place.abroad')} />
          )}
        </View>
        {hasMapKey && onMove && (
          <Text variant="small" color="muted" className="pt-1">
            {t('place.dragHint')}
          </Text>
        )}
      </View>
    </View>
  );
}

import { isLowAccuracy, type Place } from '@runut/domain/place/location';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { usePlaceWords } from './usePlaceWords';

/** Nothing for a good fix, or for a place set by hand. */
export function LowAccuracyBadge({ place }: { place: Pick<Place, 'accuracyM'> }) {
  const { t } = useTranslation();
  return (
    isLowAccuracy(place) && (
      <Badge tone="warn" icon="crosshairs-question" label={t('place.lowAccuracy')} />
    )
  );
}

export function AccuracyBadges({ accuracyM }: { accuracyM: number }) {
  const { t } = useTranslation();
  const words = usePlaceWords();
  return (
    <>
      <Badge
        tone={isLowAccuracy({ accuracyM }) ? 'warn' : 'good'}
        icon="crosshairs-gps"
        label={t('place.byGps', { accuracy: words.accuracy(accuracyM) })}
      />
      <LowAccuracyBadge place={{ accuracyM }} />
    </>
  );
}

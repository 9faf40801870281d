import { writeDegrees } from '@runut/domain/input/coordinates';
import type { Point } from '@runut/domain/place/location';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';

export function usePlaceWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const unsigned = (value: number) => ({ degrees: writeDegrees(Math.abs(value)) });
  return {
    accuracy: (metres: number) => t('place.accuracy', { metres: format.number(Math.ceil(metres)) }),
    /** The equator crosses the main durian district, where a lost minus sign looks plausible. */
    hemispheres: ({ lat, lng }: Point) =>
      t('place.hemispheres', {
        latitude: t(lat < 0 ? 'place.south' : 'place.north', unsigned(lat)),
        longitude: t(lng < 0 ? 'place.west' : 'place.east', unsigned(lng)),
      }),
  };
}

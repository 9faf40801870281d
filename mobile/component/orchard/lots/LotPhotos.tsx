import type { Lot } from '@runut/domain/lot/lot';
import { useTranslation } from 'react-i18next';
import { usePhotosQuery } from '../../../store/records';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { PhotoStrip } from '../photos/PhotoStrip';

/** A photo is never stamped twice, so the lot names each earlier code that its banners show. */
export function LotPhotos({ lot }: { lot: Lot }) {
  const { t } = useTranslation();
  const { data: photos = [] } = usePhotosQuery(lot.id);
  const codes = new Set(photos.flatMap(({ stamp }) => stamp?.stampedCode ?? []));
  const earlier = [...codes].filter((code) => code !== lot.lotCode);
  return (
    <Card
      title={photos.length > 0 ? t('photos.counted', { total: photos.length }) : t('photos.title')}
    >
      <PhotoStrip lotId={lot.id} />
      {earlier.map((code) => (
        <Text key={code} variant="small" color="muted">
          {t('photos.stampedAs', { code })}
        </Text>
      ))}
    </Card>
  );
}

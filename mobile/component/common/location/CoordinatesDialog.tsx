import {
  isFarFromIndonesia,
  readCoordinatePair,
  typedPoint,
  writeDegrees,
} from '@runut/domain/input/coordinates';
import type { Point } from '@runut/domain/place/location';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { CODE_INPUT, TextField } from '../../ui/form/TextField';
import { useSavingForm } from '../../ui/form/useSavingForm';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { usePlaceWords } from './usePlaceWords';

interface Props {
  initial: Point | null;
  onDone(point: Point): void;
  onClose: () => void;
}

export function CoordinatesDialog({ initial, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const words = usePlaceWords();
  const { control, submit } = useSavingForm({
    schema: typedPoint,
    initial: initial
      ? { lat: writeDegrees(initial.lat), lng: writeDegrees(initial.lng) }
      : { lat: '', lng: '' },
    save: onDone,
  });
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const understood = typedPoint.safeParse({ lat, lng }).data;
  // A pair stands for both fields, so the other one steps aside.
  const isPairInLat = readCoordinatePair(lat) !== undefined;
  const isPairInLng = !isPairInLat && readCoordinatePair(lng) !== undefined;
  const input = { ...CODE_INPUT, control, selectTextOnFocus: true };

  return (
    <Dialog
      title={t('place.enter')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('place.useTyped')} onPress={submit} />
          <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {!isPairInLng && <TextField {...input} name="lat" label={t('place.latitude')} />}
      {!isPairInLat && <TextField {...input} name="lng" label={t('place.longitude')} />}
      {understood ? (
        <Notice
          tone={isFarFromIndonesia(understood) ? 'warn' : 'info'}
          icon="earth"
          title={isFarFromIndonesia(understood) ? t('place.abroad') : undefined}
          text={words.hemispheres(understood)}
        />
      ) : (
        <Text variant="small" color="muted">
          {t('place.enterHint')}
        </Text>
      )}
    </Dialog>
  );
}

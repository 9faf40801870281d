import { roundPoint, writePoint } from '@runut/domain/input/coordinates';
import { completePlace, type Place, type Point } from '@runut/domain/place/location';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../ui/Button';
import type { FieldProps } from '../../ui/form/Field';
import { Text } from '../../ui/Text';
import { useReveal } from '../../ui/useReveal';
import { CoordinatesDialog } from './CoordinatesDialog';
import { Locator } from './Locator';
import { PlaceCard } from './PlaceCard';

type Way = 'gps' | 'typing';

/** Holds a `Place`, or null. It changes only when the user captures, drags or types a new one. */
export function PlaceField<Values extends FieldValues, Clean>({
  control,
  name,
}: Pick<FieldProps<Values, Clean>, 'control' | 'name'>) {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [way, setWay] = useState<Way>();
  const place = field.value as Place | null;
  const close = () => setWay(undefined);
  const { view, reveal } = useReveal(ref);

  function open(next: Way) {
    Keyboard.dismiss();
    setWay(next);
  }

  function moveTo(point: Point, accuracyM: number | null) {
    field.onChange(completePlace({ ...roundPoint(point), accuracyM }));
    close();
    if (way) reveal();
  }

  function setByHand(point: Point) {
    // Confirming the same digits must not turn a GPS fix into a place set by hand.
    if (place && writePoint(place) === writePoint(point)) close();
    else moveTo(point, null);
  }

  return (
    <View ref={view} className="gap-2" onLayout={() => way === 'gps' && reveal()}>
      <Text variant="label" color="muted">
        {t('place.title')}
      </Text>
      {place && <PlaceCard place={place} onMove={setByHand} />}
      {way === 'gps' ? (
        <Locator onFix={(fix) => moveTo(fix, Math.ceil(fix.accuracyM))} onCancel={close} />
      ) : (
        <Button
          kind={place ? 'outline' : 'accent'}
          icon="crosshairs-gps"
          label={t('place.capture')}
          onPress={() => open('gps')}
        />
      )}
      {fieldState.error && way !== 'gps' && (
        <Text role="alert" variant="small" color="bad" className="px-3">
          {t('place.required')}
        </Text>
      )}
      <Button kind="plain" label={t('place.enter')} onPress={() => open('typing')} />
      {way === 'typing' && <CoordinatesDialog initial={place} onDone={setByHand} onClose={close} />}
    </View>
  );
}

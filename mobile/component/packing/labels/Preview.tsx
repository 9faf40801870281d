import { labelContents } from '@runut/domain/label/contents';
import { describeLabel } from '@runut/domain/label/describe';
import { DOTS_PER_INCH, PAGE } from '@runut/domain/label/drawing';
import { labelValues } from '@runut/domain/label/values';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import type { LabelOrder } from '../../../services/labels/parts';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { LabelSheet } from './LabelSheet';

// A phone's screen has about 160 layout units to the inch.
const TRUE_WIDTH = (PAGE.width / DOTS_PER_INCH) * 160;

/** Pages through the labels of an order, fitted to the screen or at their true size. */
export function Preview({ shipment, boxesPerLabel, from, to }: LabelOrder) {
  const { t } = useTranslation();
  const format = useFormat();
  const [place, setPlace] = useState(from);
  const [isTrueSize, setTrueSize] = useState(false);
  const [room, setRoom] = useState(0);

  const [shown] = useMemo(
    () =>
      labelContents(shipment, boxesPerLabel, { from: place, to: place }).map((content) => ({
        drawing: describeLabel(content),
        label: Object.values(labelValues(content)).join('; '),
      })),
    [shipment, boxesPerLabel, place],
  );

  return (
    <View className="gap-2">
      <View className="rounded-2xl bg-line p-2">
        <ScrollView
          horizontal
          tabIndex={0}
          scrollEnabled={isTrueSize}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        >
          {shown && room > 0 && <LabelSheet {...shown} width={isTrueSize ? TRUE_WIDTH : room} />}
        </ScrollView>
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-left"
          label={t('labels.previous')}
          disabled={place <= from}
          onPress={() => setPlace(place - 1)}
        />
        <Text variant="label" aria-live="polite" className="flex-1 text-center">
          {t('labels.place', {
            place: format.number(place - from + 1),
            total: format.number(to - from + 1),
          })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('labels.next')}
          disabled={place >= to}
          onPress={() => setPlace(place + 1)}
        />
        <IconButton
          icon={isTrueSize ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={t(isTrueSize ? 'labels.fit' : 'labels.trueSize')}
          onPress={() => setTrueSize(!isTrueSize)}
        />
      </View>
    </View>
  );
}

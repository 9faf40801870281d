import type { TracedShipment } from '@runut/domain/evidence/trace';
import { boxSpan } from '@runut/domain/label/values';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/Text';

/** A container from its first box to its last, with the traced boxes filled in. */
export function BoxBar({
  shipment: { boxRanges, boxes, totalBoxes },
}: {
  shipment: TracedShipment;
}) {
  const { t } = useTranslation();
  const share = (count: number) => `${(100 * count) / totalBoxes}%` as const;
  return (
    <View className="gap-1">
      <View aria-hidden className="h-3 overflow-hidden rounded bg-line">
        {boxRanges.map(({ boxFrom, boxTo }) => (
          <View
            key={boxFrom}
            className="absolute h-3 min-w-0.5 bg-plum"
            style={{ left: share(boxFrom - 1), width: share(boxTo - boxFrom + 1) }}
          />
        ))}
      </View>
      <Text variant="label">
        {t('trace.boxRanges', {
          count: boxes,
          spans: boxRanges.map(boxSpan).join(', '),
          totalBoxes,
        })}
      </Text>
    </View>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { COLORS } from '../../../constants/theme';
import { useFormat } from '../../../i18n/useFormat';
import type { Summary } from '../../../services/database/summary';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { EmptyCard } from './EmptyCard';
import { scaleWeights } from './scale-weights';

const BAR_HEIGHT = 64;
const BAR_GAP = 8;
const FIGURE_HEIGHT = 22;

export function HarvestChart({ weeks }: Pick<Summary, 'weeks'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const { unit, bars } = scaleWeights(weeks);
  const highest = Math.max(...bars.map(({ value }) => value));
  const title = t('home.harvest', { weeks: weeks.length });

  if (highest === 0) return <EmptyCard title={title} text={t('home.noHarvest')} />;

  const spoken = bars.map(({ from, kg }) => `${format.date(from)}: ${format.kg(Math.round(kg))}`);
  const pitch = width / bars.length;
  return (
    <Card title={t(`home.in.${unit}`, { title })}>
      <View
        role="img"
        accessible
        aria-label={spoken.join('; ')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="-mx-1 overflow-hidden"
        style={{ height: BAR_HEIGHT + FIGURE_HEIGHT }}
      >
        {width > 0 && (
          <BarChart
            data={bars.map(({ value }, index) => ({
              value,
              frontColor:
                COLORS[value === 0 ? 'line' : index === bars.length - 1 ? 'durian' : 'plum'],
              topLabelComponent: () => (
                <Text variant="tag" color="muted" allowFontScaling={false} aria-hidden>
                  {format.number(value)}
                </Text>
              ),
            }))}
            width={width}
            height={BAR_HEIGHT}
            maxValue={highest}
            minHeight={3}
            barWidth={pitch - BAR_GAP}
            spacing={BAR_GAP}
            // The library applies this twice.
            initialSpacing={BAR_GAP / 4}
            endSpacing={0}
            barBorderRadius={6}
            topLabelContainerStyle={{ width: pitch, left: -BAR_GAP / 2 }}
            yAxisExtraHeight={FIGURE_HEIGHT}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <View className="-mt-2 flex-row justify-between">
        <Text variant="tag" color="muted">
          {weeks[0] && format.date(weeks[0].from)}
        </Text>
        <Text variant="tag" color="muted">
          {t('home.thisWeek')}
        </Text>
      </View>
    </Card>
  );
}

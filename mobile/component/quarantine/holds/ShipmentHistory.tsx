import { historyOf, type HistoryEntry } from '@runut/domain/evidence/history';
import { holdableIds } from '@runut/domain/evidence/hold';
import type { Shipment } from '@runut/domain/shipment/shipment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { useHoldsOnQuery } from '../../../store/evidence';
import { QC_LOOKS } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TONES } from '../../ui/tones';
import { HOLD_ICON } from './targets';
import { useTargetWords } from './useTargetWords';

const LOOKS = {
  ...QC_LOOKS,
  held: { tone: 'bad', icon: HOLD_ICON },
  lifted: { tone: 'quiet', icon: 'play-circle-outline' },
} as const;

function Step({ entry, isLast }: { entry: HistoryEntry; isLast: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const targetWords = useTargetWords();
  const { step, target, reason, actorName, at } = entry;
  const { ground, color } = TONES[LOOKS[step].tone];
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View className={`h-8 w-8 items-center justify-center rounded-full ${ground}`}>
          <Icon name={LOOKS[step].icon} color={color} size={18} />
        </View>
        {!isLast && <View className="w-0.5 grow bg-line" />}
      </View>
      <View className={`flex-1 pt-1 ${isLast ? '' : 'pb-4'}`}>
        <Text variant="strong">
          {t(step === 'held' || step === 'lifted' ? `history.${step}` : `qc.${step}`)}
        </Text>
        {target && <Text variant="label">{targetWords(target)}</Text>}
        {reason !== null && <Text variant="small">{reason}</Text>}
        <Text variant="small" color="muted">
          {format.byline(actorName, at)}
        </Text>
      </View>
    </View>
  );
}

/** Who submitted, decided on or held a shipment, and when. Nothing for an untouched draft. */
export function ShipmentHistory({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation();
  const { data: holds = [] } = useHoldsOnQuery(holdableIds(shipment));
  const entries = historyOf(shipment, holds);
  if (entries.length === 0) return null;
  return (
    <Card title={t('history.title')}>
      <View role="list">
        {entries.map((entry, place) => (
          <Step key={place} entry={entry} isLast={place === entries.length - 1} />
        ))}
      </View>
    </Card>
  );
}

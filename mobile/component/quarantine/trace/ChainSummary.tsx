import type { Trace } from '@runut/domain/evidence/trace';
import { boxSpan } from '@runut/domain/label/values';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spelled } from './spelled';
import { STAGE_ICONS, STAGES } from './stages';

const Half = ({ isDrawn }: { isDrawn: boolean }) => (
  <View className={`h-0.5 flex-1 ${isDrawn ? 'bg-durian' : ''}`} />
);

/** Where the trace began, and the whole chain in four figures. */
export function ChainSummary({ trace }: { trace: Trace }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { start, label } = trace;
  const { name, detail } = spelled(start);
  return (
    <View className="gap-4 rounded-3xl bg-plum py-4">
      <View className="px-4">
        <Text variant="small" color="plum-soft">
          {t(`trace.from.${start.kind}`)}
        </Text>
        <Text role="heading" variant="title" color="white">
          {label
            ? t('trace.boxOf', {
                span: boxSpan(label),
                container: detail,
                count: label.boxTo - label.boxFrom + 1,
              })
            : name}
        </Text>
      </View>
      <View className="flex-row px-1">
        {STAGES.map((stage, place) => (
          <View key={stage} accessible className="min-w-[22%] shrink grow items-center">
            <View className="flex-row items-center self-stretch pb-1">
              <Half isDrawn={place > 0} />
              <View className="h-10 w-10 items-center justify-center rounded-full bg-durian">
                <Icon name={STAGE_ICONS[stage]} />
              </View>
              <Half isDrawn={place < STAGES.length - 1} />
            </View>
            <Text variant="headline" color="white">
              {format.number(trace[stage].total)}
            </Text>
            <Text variant="tag" color="plum-soft" className="text-center">
              {t(`trace.stage.${stage}`, { count: trace[stage].total })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

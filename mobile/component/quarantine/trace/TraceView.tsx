import type { Trace, TraceStart } from '@runut/domain/evidence/trace';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '../../../routes/useGo';
import { useTraceQuery } from '../../../store/evidence';
import { useSyncedAt } from '../../../store/hooks';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/feedback/Loaded';
import { Footer } from '../../ui/Screen';
import { useRefresh } from '../../ui/useRefresh';
import { useShareDocument } from '../documents/useShareDocument';
import { HoldNotice } from '../holds/HoldNotice';
import { useStandingHolds } from '../holds/useStandingHolds';
import { Chain } from './Chain';
import { ChainSummary } from './ChainSummary';

/** A label cannot be held. Its lot can, and that is what its chain follows. */
const holdTargetOf = ({ start, label }: Trace) => ({
  targetKind: start.kind === 'label' ? ('lot' as const) : start.kind,
  targetId: label?.lotId ?? start.id,
});

function Traced({ trace }: { trace: Trace }) {
  const { t } = useTranslation();
  const go = useGo();
  const recallList = useShareDocument('recall-list', trace.start);
  const target = holdTargetOf(trace);
  const isHeld = useStandingHolds([target.targetId]).length > 0;
  const upstream = [...trace.orchards.items, ...trace.lots.items].map(({ id }) => id);
  return (
    <>
      <Body refreshControl={useRefresh()}>
        <ChainSummary trace={trace} />
        <HoldNotice ids={[target.targetId, ...upstream]} />
        <Chain trace={trace} />
      </Body>
      <Footer>
        <View className="flex-row flex-wrap gap-2">
          <Button
            kind="outline"
            icon="share-variant-outline"
            label={t('documents.recall-list.name')}
            busy={recallList.busy}
            onPress={recallList.run}
            className="grow"
          />
          {!isHeld && (
            <Button
              label={t(`holds.holdThis.${target.targetKind}`)}
              onPress={() => go.to('HoldForm', target)}
              className="grow"
            />
          )}
        </View>
      </Footer>
    </>
  );
}

export function TraceView({ kind, id }: TraceStart) {
  const query = useTraceQuery({ kind, id, syncedAt: useSyncedAt() });
  return <Loaded query={query}>{(trace) => <Traced trace={trace} />}</Loaded>;
}

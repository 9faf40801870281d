import { useTranslation } from 'react-i18next';
import type { Params } from '../../../routes/params';
import { useGo } from '../../../routes/useGo';
import { useLikelyOrchardQuery } from '../../../store/orchards';
import { useLotQuery } from '../../../store/records';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Loaded } from '../../ui/feedback/Loaded';
import { Screen } from '../../ui/Screen';
import { LotForm } from './LotForm';

function NewLot({ orchardId = null }: { orchardId?: string | null }) {
  const { t } = useTranslation();
  const go = useGo();
  const query = useLikelyOrchardQuery(orchardId);
  if (query.data === null) {
    return (
      <EmptyState icon="tree-outline" title={t('orchards.empty.own')} hint={t('lots.needsOrchard')}>
        <Button icon="plus" label={t('orchards.add')} onPress={() => go.replace('OrchardForm')} />
      </EmptyState>
    );
  }
  return <Loaded query={query}>{({ id }) => <LotForm orchardId={id} />}</Loaded>;
}

const SavedLot = ({ id }: { id: string }) => (
  <Loaded query={useLotQuery(id)}>
    {(lot) => <LotForm lot={lot} orchardId={lot.orchardId} />}
  </Loaded>
);

export function LotFormScreen({ id, orchardId }: Params['LotForm']) {
  const { t } = useTranslation();
  return (
    <Screen title={t(id ? 'lots.edit' : 'lots.add')}>
      {id ? <SavedLot id={id} /> : <NewLot orchardId={orchardId} />}
    </Screen>
  );
}

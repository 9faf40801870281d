import { may } from '@runut/domain/account/permissions';
import { lotHoldIds } from '@runut/domain/evidence/hold';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import type { Params } from '../../../routes/params';
import { useGo } from '../../../routes/useGo';
import type { ListedLot } from '../../../services/database/lots';
import { useLotsInfiniteQuery } from '../../../store/lots';
import { useToday } from '../../common/home/useToday';
import { HoldBadge } from '../../quarantine/holds/HoldBadge';
import { SyncBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { RecordList } from '../../ui/RecordList';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { NoPhotoBadge } from '../photos/PhotoBadges';
import { OrchardFilter } from './OrchardFilter';
import { datesOf, PeriodChips, type Period } from './PeriodChips';

function LotRow({ lot }: { lot: ListedLot }) {
  const format = useFormat();
  const go = useGo();
  const facts = [format.date(lot.harvestDate), format.kg(lot.estWeightKg)];
  if (lot.photoCount > 0) facts.push(format.photos(lot.photoCount));
  return (
    <Row
      title={lot.lotCode}
      lines={[lot.orchardName, facts.join(' · ')]}
      onPress={() => go.to('Lot', { id: lot.id })}
    >
      <HoldBadge ids={lotHoldIds(lot)} />
      {lot.photoCount === 0 && <NoPhotoBadge />}
      <SyncBadge state={lot.syncState} />
    </Row>
  );
}

export function LotsScreen(opened: Params['Lots']) {
  const { t } = useTranslation();
  const go = useGo();
  const today = useToday();
  const { role } = useUser();
  const isGrower = may(role, 'grow');
  const [search, setSearch] = useState('');
  const [orchardId, setOrchardId] = useState(opened.orchardId);
  const [period, setPeriod] = useState<Period>({ name: opened.period ?? 'anyDate' });
  const filter = { search: search.trim(), orchardId, ...datesOf(period, today) };
  const query = useLotsInfiniteQuery(filter);

  return (
    <Screen title={t('lots.title')}>
      <SearchField label={t('lots.search')} value={search} onChange={setSearch} />
      {may(role, 'seeOrchards') && <OrchardFilter orchardId={orchardId} onChange={setOrchardId} />}
      <PeriodChips period={period} today={today} onChange={setPeriod} />
      <RecordList
        query={query}
        isFiltered={Object.values(filter).some(Boolean)}
        empty={
          <EmptyState
            icon="basket-outline"
            title={t('lots.empty')}
            hint={t(isGrower ? 'lots.emptyOwn' : 'lots.emptyRegion')}
          />
        }
        row={(lot) => <LotRow lot={lot} />}
      />
      {isGrower && (
        <IconButton
          kind="floating"
          icon="plus"
          label={t('lots.add')}
          onPress={() => go.to('LotForm', { orchardId })}
        />
      )}
    </Screen>
  );
}

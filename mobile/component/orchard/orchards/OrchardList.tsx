import type { Orchard } from '@runut/domain/orchard/orchard';
import { may } from '@runut/domain/account/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import { useOrchardsInfiniteQuery } from '../../../store/orchards';
import { LowAccuracyBadge } from '../../common/location/PlaceBadges';
import { HoldBadge } from '../../quarantine/holds/HoldBadge';
import { SyncBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { RecordList } from '../../ui/RecordList';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';

/** A search field and the orchards that match it. */
export function OrchardList({ onPick }: { onPick(orchard: Orchard): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const whose = may(useUser().role, 'grow') ? 'own' : 'region';
  const [search, setSearch] = useState('');
  const query = useOrchardsInfiniteQuery(search);
  return (
    <>
      <SearchField label={t('orchards.search')} value={search} onChange={setSearch} />
      <RecordList
        query={query}
        isFiltered={search.trim() !== ''}
        empty={
          <EmptyState
            icon="tree-outline"
            title={t(`orchards.empty.${whose}`)}
            hint={t(`orchards.empty.${whose}Hint`)}
          />
        }
        row={(orchard) => (
          <Row
            icon="tree-outline"
            title={orchard.name}
            lines={[format.orchard(orchard)]}
            onPress={() => onPick(orchard)}
          >
            <HoldBadge ids={[orchard.id]} />
            <LowAccuracyBadge place={orchard} />
            <SyncBadge state={orchard.syncState} />
          </Row>
        )}
      />
    </>
  );
}

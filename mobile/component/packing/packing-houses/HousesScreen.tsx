import { may } from '@runut/domain/account/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/context';
import { useGo } from '../../../routes/useGo';
import { useHousesInfiniteQuery } from '../../../store/packing-houses';
import { LowAccuracyBadge } from '../../common/location/PlaceBadges';
import { HoldBadge } from '../../quarantine/holds/HoldBadge';
import { SyncBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { RecordList } from '../../ui/RecordList';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';

export function HousesScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const mayPack = may(useUser().role, 'pack');
  const [search, setSearch] = useState('');
  const query = useHousesInfiniteQuery(search);

  return (
    <Screen title={t('houses.title')}>
      <SearchField label={t('houses.search')} value={search} onChange={setSearch} />
      <RecordList
        query={query}
        row={(house) => (
          <Row
            icon="warehouse"
            title={house.name}
            lines={[house.regNo]}
            onPress={() => go.to('House', { id: house.id })}
          >
            <HoldBadge ids={[house.id]} />
            <LowAccuracyBadge place={house} />
            <SyncBadge state={house.syncState} />
          </Row>
        )}
        isFiltered={search !== ''}
        empty={
          <EmptyState
            icon="warehouse"
            title={t('houses.empty')}
            hint={t(mayPack ? 'houses.emptyOwn' : 'houses.emptyRegion')}
          />
        }
      />
      {mayPack && (
        <IconButton
          kind="floating"
          icon="plus"
          label={t('houses.add')}
          onPress={() => go.to('HouseForm')}
        />
      )}
    </Screen>
  );
}

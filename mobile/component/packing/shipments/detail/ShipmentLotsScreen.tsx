import { boxedLots, searchLots } from '@runut/domain/shipment/boxed-lots';
import { spacedContainerNo } from '@runut/domain/shipment/container';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { Params } from '../../../../routes/params';
import { useShipmentQuery } from '../../../../store/records';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { Loaded } from '../../../ui/feedback/Loaded';
import { Footer, Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { Fact } from '../../../ui/Fact';
import { useRefresh } from '../../../ui/useRefresh';
import { useLoadWords } from '../useLoadWords';
import { LotCard } from './LotCard';

const CONTENT = { flexGrow: 1, gap: 12, paddingHorizontal: 20, paddingVertical: 4 };

/** Every lot of a container. Only those near the screen are drawn, and so fetch their photos. */
export function ShipmentLotsScreen({ id }: Params['ShipmentLots']) {
  const { t } = useTranslation();
  const loadWords = useLoadWords();
  const refreshControl = useRefresh();
  const query = useShipmentQuery(id);
  const [search, setSearch] = useState('');
  const lots = useMemo(() => boxedLots(query.data?.lots ?? []), [query.data?.lots]);
  const found = searchLots(lots, search);

  return (
    <Screen title={query.data ? spacedContainerNo(query.data.containerNo) : t('shipment.title')}>
      <Loaded query={query}>
        {() => (
          <>
            <SearchField label={t('shipment.searchLots')} value={search} onChange={setSearch} />
            <FlatList
              data={found}
              keyExtractor={({ lotId }) => lotId}
              renderItem={({ item }) => <LotCard lot={item} />}
              initialNumToRender={4}
              maxToRenderPerBatch={4}
              windowSize={3}
              ListEmptyComponent={<EmptyState icon="magnify" title={t('common.noMatches')} />}
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={CONTENT}
            />
            <Footer>
              <Fact label={t('shipment.lots', { count: found.length })}>{loadWords(found)}</Fact>
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

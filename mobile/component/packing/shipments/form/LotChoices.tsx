import type { Lot } from '@runut/domain/lot/lot';
import { availableKg } from '@runut/domain/shipment/loading';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLotsInfiniteQuery } from '../../../../store/lots';
import { useIsLotHeld } from '../../../quarantine/holds/useStandingHolds';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { RecordList } from '../../../ui/RecordList';
import { SearchField } from '../../../ui/SearchField';
import { LotChoice } from './LotChoice';

interface Props {
  chosen: ReadonlyMap<string, Lot>;
  onChange(lots: Lot[], isChosen: boolean): void;
}

/** The region's lots, newest first. */
export function LotChoices({ chosen, onChange }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useLotsInfiniteQuery({ search });
  const isHeld = useIsLotHeld();
  const others = (query.currentData?.pages.flat() ?? []).filter(
    (lot) => !chosen.has(lot.id) && availableKg(lot) > 0 && !isHeld(lot),
  );

  function chooseOthers() {
    onChange(others, true);
    if (query.hasNextPage) void query.fetchNextPage();
  }

  return (
    <>
      <SearchField label={t('loading.search')} value={search} onChange={setSearch} />
      <RecordList
        query={query}
        row={(lot) => <LotChoice lot={lot} isChosen={chosen.has(lot.id)} onChange={onChange} />}
        isFiltered={search !== ''}
        empty={
          <EmptyState
            icon="basket-outline"
            title={t('loading.noLots')}
            hint={t('loading.noLotsHint')}
          />
        }
      />
      {search !== '' && others.length > 1 && (
        <Button
          kind="plain"
          icon="checkbox-multiple-marked-outline"
          label={t('loading.chooseOthers', { total: others.length })}
          onPress={chooseOthers}
        />
      )}
    </>
  );
}

import { may } from '@runut/domain/account/permissions';
import type { QcStatus } from '@runut/domain/shipment/qc';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/context';
import type { Params } from '../../../routes/params';
import { useGo } from '../../../routes/useGo';
import { useShipmentsInfiniteQuery } from '../../../store/shipments';
import { Chips } from '../../ui/Chips';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { RecordList } from '../../ui/RecordList';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { ShipmentRow } from './ShipmentRow';

// Each starts with the status that waits for this user.
const PACKERS_ORDER: QcStatus[] = ['returned', 'draft', 'submitted', 'passed', 'failed'];
const OFFICERS_ORDER: QcStatus[] = ['submitted', 'passed', 'failed', 'returned', 'draft'];

export function ShipmentsScreen(params: Params['Shipments']) {
  const { t } = useTranslation();
  const go = useGo();
  const mayPack = may(useUser().role, 'pack');
  const statuses = mayPack ? PACKERS_ORDER : OFFICERS_ORDER;
  const [search, setSearch] = useState('');
  const [qcStatus, setQcStatus] = useState(params.qcStatus);
  const query = useShipmentsInfiniteQuery({ search, qcStatus, first: statuses[0] });

  return (
    <Screen title={t('shipments.title')}>
      <SearchField label={t('shipments.search')} value={search} onChange={setSearch} />
      <Chips
        scrolls
        label={t('shipments.status')}
        options={[
          { value: undefined, label: t('common.all') },
          ...statuses.map((value) => ({ value, label: t(`qc.${value}`) })),
        ]}
        value={qcStatus}
        onChange={setQcStatus}
      />
      <RecordList
        query={query}
        row={(shipment) => <ShipmentRow shipment={shipment} />}
        isFiltered={search !== '' || qcStatus !== undefined}
        empty={
          <EmptyState
            icon="truck-outline"
            title={t('shipments.empty')}
            hint={t(mayPack ? 'shipments.emptyOwn' : 'shipments.emptyRegion')}
          />
        }
      />
      {mayPack && (
        <IconButton
          kind="floating"
          icon="plus"
          label={t('shipments.add')}
          onPress={() => go.to('ShipmentForm')}
        />
      )}
    </Screen>
  );
}

import { QC_STATUSES } from '@runut/domain/shipment/qc';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Params } from '../../../routes/params';
import { useGo } from '../../../routes/useGo';
import { useDeliveriesInfiniteQuery } from '../../../store/lots';
import { Chips } from '../../ui/Chips';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { RecordList } from '../../ui/RecordList';
import { Screen } from '../../ui/Screen';
import { DeliveryRow } from './DeliveryRow';

/** Every shipment that names one of the grower's lots, so that a borrowed orchard number shows. */
export function DeliveriesScreen({ qcStatus }: Params['Deliveries']) {
  const { t } = useTranslation();
  const go = useGo();
  const [status, setStatus] = useState(qcStatus ?? null);
  const query = useDeliveriesInfiniteQuery(status);
  const options = [null, ...QC_STATUSES].map((value) => ({
    value,
    label: t(value ? `qc.${value}` : 'common.all'),
  }));
  return (
    <Screen title={t('deliveries.title')}>
      <Chips
        scrolls
        label={t('deliveries.status')}
        options={options}
        value={status}
        onChange={setStatus}
      />
      <RecordList
        query={query}
        isFiltered={status !== null}
        empty={
          <EmptyState
            icon="truck-outline"
            title={t('deliveries.empty')}
            hint={t('deliveries.emptyHint')}
          />
        }
        row={(delivery) => (
          <DeliveryRow delivery={delivery} onPress={() => go.to('Lot', { id: delivery.lotId })} />
        )}
      />
    </Screen>
  );
}

import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../../app/context';
import type { Params } from '../../../../routes/params';
import { useGo } from '../../../../routes/useGo';
import { useHousesInRegionQuery } from '../../../../store/packing-houses';
import { useShipmentQuery } from '../../../../store/records';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/feedback/EmptyState';
import { Loaded } from '../../../ui/feedback/Loaded';
import { Screen } from '../../../ui/Screen';
import { ShipmentForm } from './ShipmentForm';

export function ShipmentFormScreen({ id }: Params['ShipmentForm']) {
  const { t } = useTranslation();
  const go = useGo();
  const housesQuery = useHousesInRegionQuery(useUser().regionCode);
  const shipmentQuery = useShipmentQuery(id ?? skipToken);

  return (
    <Screen title={t(id ? 'shipment.edit' : 'shipments.add')}>
      <Loaded query={housesQuery}>
        {(houses) => {
          if (id) {
            return (
              <Loaded query={shipmentQuery}>
                {(shipment) => <ShipmentForm shipment={shipment} houses={houses} />}
              </Loaded>
            );
          }
          if (houses.length > 0) return <ShipmentForm houses={houses} />;
          return (
            <EmptyState
              icon="warehouse"
              title={t('shipment.needsHouse')}
              hint={t('shipment.needsHouseHint')}
            >
              <Button icon="plus" label={t('houses.add')} onPress={() => go.to('HouseForm')} />
            </EmptyState>
          );
        }}
      </Loaded>
    </Screen>
  );
}

import { may } from '@runut/domain/account/permissions';
import { useTranslation } from 'react-i18next';
import { useSession, useUser } from '../../../app/context';
import type { Params } from '../../../routes/params';
import { useGo } from '../../../routes/useGo';
import { removeHouse } from '../../../services/records/packing-houses';
import { useHouseQuery } from '../../../store/records';
import { useLatestShipmentsQuery } from '../../../store/shipments';
import { PlaceCard } from '../../common/location/PlaceCard';
import { HoldNotice } from '../../quarantine/holds/HoldNotice';
import { OfficerTools } from '../../quarantine/holds/OfficerTools';
import { useStandingHolds } from '../../quarantine/holds/useStandingHolds';
import { SyncBadge } from '../../ui/Badge';
import { Body } from '../../ui/Body';
import { Card } from '../../ui/Card';
import { DeleteButton } from '../../ui/DeleteButton';
import { Fact } from '../../ui/Fact';
import { Loaded } from '../../ui/feedback/Loaded';
import { IconButton } from '../../ui/IconButton';
import { RefusalNotice } from '../../ui/RefusalNotice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useRefresh } from '../../ui/useRefresh';
import { ShipmentRow } from '../shipments/ShipmentRow';

export function HouseScreen({ id }: Params['House']) {
  const { t } = useTranslation();
  const go = useGo();
  const session = useSession();
  const refreshControl = useRefresh();
  const mayPack = may(useUser().role, 'pack');
  const query = useHouseQuery(id);
  const { data: shipments = [] } = useLatestShipmentsQuery(id);
  const hasShipments = shipments.length > 0;
  const isHeld = useStandingHolds([id]).length > 0;

  const edit = mayPack && query.data && (
    <IconButton
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => go.to('HouseForm', { id })}
    />
  );

  return (
    <Screen title={t('houses.one')} action={edit}>
      <Loaded query={query}>
        {(house) => (
          <Body refreshControl={refreshControl}>
            <Text variant="headline">{house.name}</Text>
            <SyncBadge state={house.syncState} />
            <RefusalNotice recordId={id} />
            <HoldNotice ids={[id]} />
            <Card>
              <Fact label={t('houses.regNo')}>{house.regNo}</Fact>
              <Fact label={t('houses.address')}>{house.addressText}</Fact>
              <Fact label={t('houses.contactName')}>{house.contactName || '–'}</Fact>
            </Card>
            <PlaceCard place={house} />
            <OfficerTools targetKind="packing_house" targetId={id} />
            {hasShipments && (
              <Text role="heading" variant="title">
                {t('houses.latest')}
              </Text>
            )}
            {shipments.map((shipment) => (
              <ShipmentRow key={shipment.id} shipment={shipment} />
            ))}
            {mayPack && (
              <DeleteButton
                label={t('houses.delete')}
                question={{
                  title: t('houses.deleteTitle'),
                  body: t('houses.deleteBody', { name: house.name }),
                }}
                obstacles={{ house_has_shipments: hasShipments, on_hold: isHeld }}
                remove={() => removeHouse(session, house)}
              />
            )}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}

import { may } from '@runut/domain/account/permissions';
import { holdableIds } from '@runut/domain/evidence/hold';
import { isEditable } from '@runut/domain/shipment/qc';
import { useTranslation } from 'react-i18next';
import { useSession, useUser } from '../../../../app/context';
import type { Params } from '../../../../routes/params';
import { useGo } from '../../../../routes/useGo';
import { intendedStatus } from '../../../../services/database/shipments';
import { removeShipment } from '../../../../services/records/shipments';
import { useShipmentQuery } from '../../../../store/records';
import { ShipmentDocuments } from '../../../quarantine/documents/ShipmentDocuments';
import { FindingsPanel } from '../../../quarantine/findings/FindingsPanel';
import { HoldNotice } from '../../../quarantine/holds/HoldNotice';
import { OfficerTools } from '../../../quarantine/holds/OfficerTools';
import { ShipmentHistory } from '../../../quarantine/holds/ShipmentHistory';
import { useStandingHolds } from '../../../quarantine/holds/useStandingHolds';
import { ReviewActions } from '../../../quarantine/review/ReviewActions';
import { Body } from '../../../ui/Body';
import { DeleteButton } from '../../../ui/DeleteButton';
import { Loaded } from '../../../ui/feedback/Loaded';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { useRefresh } from '../../../ui/useRefresh';
import { FirstLots } from './FirstLots';
import { PackerActions } from './PackerActions';
import { QcNotice } from './QcNotice';
import { ShipmentFacts } from './ShipmentFacts';
import { ShipmentHeading } from './ShipmentHeading';

export function ShipmentScreen({ id }: Params['Shipment']) {
  const { t } = useTranslation();
  const go = useGo();
  const session = useSession();
  const refreshControl = useRefresh();
  const query = useShipmentQuery(id);
  const { data } = query;
  const ids = data ? holdableIds(data) : [];
  const holds = useStandingHolds(ids);
  const isHeld = holds.length > 0;
  const mayPack = may(useUser().role, 'pack');
  const mayEdit = mayPack && !!data && isEditable(intendedStatus(data));

  const openForm = () => go.to('ShipmentForm', { id });
  const edit = mayEdit && (
    <IconButton icon="pencil-outline" label={t('common.edit')} onPress={openForm} />
  );

  return (
    <Screen title={t('shipment.title')} action={edit}>
      <Loaded query={query}>
        {(shipment) => (
          <>
            <Body refreshControl={refreshControl}>
              <ShipmentHeading shipment={shipment} />
              <HoldNotice ids={ids} />
              <QcNotice shipment={shipment} onCorrect={mayEdit ? openForm : undefined} />
              <FindingsPanel shipment={shipment} />
              <ShipmentFacts shipment={shipment} />
              <Row
                icon="warehouse"
                title={shipment.packingHouseName}
                lines={[shipment.packingHouseRegNo]}
                onPress={() => go.to('House', { id: shipment.packingHouseId })}
              />
              <FirstLots shipment={shipment} />
              <ShipmentHistory shipment={shipment} />
              <ShipmentDocuments shipment={shipment} />
              <OfficerTools targetKind="shipment" targetId={id} />
              {mayEdit && (
                <DeleteButton
                  label={t('shipment.delete')}
                  question={{ title: t('shipment.deleteTitle'), body: t('shipment.deleteBody') }}
                  obstacles={{ on_hold: holds.some(({ targetId }) => targetId === id) }}
                  remove={() => removeShipment(session, shipment)}
                />
              )}
            </Body>
            {mayPack ? (
              <PackerActions shipment={shipment} isOpen={mayEdit} isHeld={isHeld} />
            ) : (
              <ReviewActions shipment={shipment} isHeld={isHeld} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

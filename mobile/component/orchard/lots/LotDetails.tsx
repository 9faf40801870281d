import { may } from '@runut/domain/account/permissions';
import { lotHoldIds } from '@runut/domain/evidence/hold';
import type { Lot } from '@runut/domain/lot/lot';
import { isProvisional } from '@runut/domain/lot/lot-code';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession, useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import { useGo } from '../../../routes/useGo';
import type { Local } from '../../../services/database/records';
import { removeLot } from '../../../services/records/lots';
import { useLotDeliveriesQuery } from '../../../store/lots';
import { HoldNotice } from '../../quarantine/holds/HoldNotice';
import { OfficerTools } from '../../quarantine/holds/OfficerTools';
import { useStandingHolds } from '../../quarantine/holds/useStandingHolds';
import { SyncBadge } from '../../ui/Badge';
import { Body } from '../../ui/Body';
import { Card } from '../../ui/Card';
import { DeleteButton } from '../../ui/DeleteButton';
import { RefusalNotice } from '../../ui/RefusalNotice';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useRefresh } from '../../ui/useRefresh';
import { LotDeliveries } from '../deliveries/LotDeliveries';
import { LotPhotos } from './LotPhotos';
import { WeightBalance } from './WeightBalance';

export function LotDetails({ lot }: { lot: Local<Lot> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const session = useSession();
  const { role } = useUser();
  const { id, orchardId, lotCode: code } = lot;
  const { data: deliveries = [] } = useLotDeliveriesQuery(id);
  const isHeld = useStandingHolds(lotHoldIds(lot)).length > 0;

  return (
    <Body refreshControl={useRefresh()}>
      <View className="gap-1">
        <Text variant="title" selectable>
          {code}
        </Text>
        <Text color="muted">{t('lots.harvestedOn', { date: format.date(lot.harvestDate) })}</Text>
        <SyncBadge state={lot.syncState} />
        {isProvisional(code) && (
          <Text variant="small" color="muted">
            {t('lots.provisional')}
          </Text>
        )}
      </View>
      <RefusalNotice recordId={id} />
      {lot.syncState === 'local' && <RefusalNotice recordId={orchardId} />}
      <HoldNotice ids={lotHoldIds(lot)} />
      <LotPhotos lot={lot} />
      <Row
        icon="tree-outline"
        title={lot.orchardName}
        lines={[format.orchard(lot)]}
        onPress={may(role, 'seeOrchards') ? () => go.to('Orchard', { id: orchardId }) : undefined}
      />
      <Card title={t('balance.title')}>
        <WeightBalance lot={lot} />
      </Card>
      {lot.notes !== '' && (
        <Card title={t('lots.notes')}>
          <Text selectable>{lot.notes}</Text>
        </Card>
      )}
      <LotDeliveries deliveries={deliveries} />
      <OfficerTools targetKind="lot" targetId={id} />
      {may(role, 'grow') && (
        <DeleteButton
          label={t('lots.delete')}
          question={{ title: t('lots.deleteTitle'), body: t('lots.deleteBody', { code }) }}
          obstacles={{ lot_in_shipment: deliveries.length > 0, on_hold: isHeld }}
          remove={() => removeLot(session, lot)}
        />
      )}
    </Body>
  );
}

import { may } from '@runut/domain/account/permissions';
import type { Orchard } from '@runut/domain/orchard/orchard';
import { useTranslation } from 'react-i18next';
import { useSession, useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import type { Params } from '../../../routes/params';
import { useGo } from '../../../routes/useGo';
import type { Local } from '../../../services/database/records';
import { removeOrchard } from '../../../services/records/orchards';
import { useOrchardHarvestQuery } from '../../../store/orchards';
import { useOrchardQuery } from '../../../store/records';
import { PlaceCard } from '../../common/location/PlaceCard';
import { HoldNotice } from '../../quarantine/holds/HoldNotice';
import { OfficerTools } from '../../quarantine/holds/OfficerTools';
import { useStandingHolds } from '../../quarantine/holds/useStandingHolds';
import { SyncBadge } from '../../ui/Badge';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DeleteButton } from '../../ui/DeleteButton';
import { Fact } from '../../ui/Fact';
import { Loaded } from '../../ui/feedback/Loaded';
import { IconButton } from '../../ui/IconButton';
import { RefusalNotice } from '../../ui/RefusalNotice';
import { Row } from '../../ui/Row';
import { Footer, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useRefresh } from '../../ui/useRefresh';
import { OwnerIdNumber } from './OwnerIdNumber';

function Details({ orchard, isGrower }: { orchard: Local<Orchard>; isGrower: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const session = useSession();
  const { id, name } = orchard;
  const { data: harvest } = useOrchardHarvestQuery(id);
  const { lotCount = 0, weightKg = 0 } = harvest ?? {};
  const isHeld = useStandingHolds([id]).length > 0;

  return (
    <Body refreshControl={useRefresh()}>
      <Text variant="headline">{name}</Text>
      <SyncBadge state={orchard.syncState} />
      <RefusalNotice recordId={id} />
      <HoldNotice ids={[id]} />
      <Card>
        <Fact label={t('orchards.gacc')}>{orchard.gaccRegNo}</Fact>
        <Fact label={t('orchards.commodity')}>{format.produce(orchard)}</Fact>
        <Fact
          label={t('orchards.area')}
        >{`${format.number(orchard.areaHa)} ${t('orchards.hectares')}`}</Fact>
        <Fact label={t('orchards.ownerName')}>{orchard.ownerName || '–'}</Fact>
        <OwnerIdNumber orchard={orchard} />
      </Card>
      {lotCount > 0 && (
        <Row
          icon="basket-outline"
          title={t('orchards.lots', { count: lotCount, amount: format.number(lotCount) })}
          lines={[t('orchards.harvested', { weight: format.kg(weightKg) })]}
          onPress={() => go.to('Lots', { orchardId: id })}
        />
      )}
      <PlaceCard place={orchard} />
      <OfficerTools targetKind="orchard" targetId={id} />
      {isGrower && harvest && (
        <DeleteButton
          label={t('orchards.delete')}
          question={{ title: t('orchards.deleteTitle'), body: t('orchards.deleteBody', { name }) }}
          obstacles={{ orchard_has_lots: lotCount > 0, on_hold: isHeld }}
          remove={() => removeOrchard(session, orchard)}
        />
      )}
    </Body>
  );
}

export function OrchardScreen({ id }: Params['Orchard']) {
  const { t } = useTranslation();
  const go = useGo();
  const query = useOrchardQuery(id);
  const isGrower = may(useUser().role, 'grow');
  const mayAct = isGrower && Boolean(query.data);
  const edit = (
    <IconButton
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => go.to('OrchardForm', { id })}
    />
  );
  return (
    <Screen title={t('orchards.one')} action={mayAct && edit}>
      <Loaded query={query}>
        {(orchard) => <Details orchard={orchard} isGrower={isGrower} />}
      </Loaded>
      {mayAct && (
        <Footer>
          <Button
            icon="plus"
            label={t('lots.add')}
            onPress={() => go.to('LotForm', { orchardId: id })}
          />
        </Footer>
      )}
    </Screen>
  );
}

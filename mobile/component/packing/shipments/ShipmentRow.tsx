import { may } from '@runut/domain/account/permissions';
import { holdableIds } from '@runut/domain/evidence/hold';
import { spacedContainerNo } from '@runut/domain/shipment/container';
import type { Shipment } from '@runut/domain/shipment/shipment';
import { memo } from 'react';
import { useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import { useGo } from '../../../routes/useGo';
import type { Local } from '../../../services/database/records';
import { HoldBadge } from '../../quarantine/holds/HoldBadge';
import { Row } from '../../ui/Row';
import { StatusBadges } from './StatusBadges';
import { useLoadWords } from './useLoadWords';

export const ShipmentRow = memo(function ShipmentRow({ shipment }: { shipment: Local<Shipment> }) {
  const format = useFormat();
  const loadWords = useLoadWords();
  const go = useGo();
  const isOwn = may(useUser().role, 'pack');
  return (
    <Row
      title={spacedContainerNo(shipment.containerNo)}
      lines={[
        isOwn ? shipment.buyerName : shipment.packingHouseName,
        `${shipment.destPort} · ${format.date(shipment.plannedShipDate)}`,
        loadWords(shipment.lots),
      ]}
      onPress={() => go.to('Shipment', { id: shipment.id })}
    >
      <StatusBadges shipment={shipment} />
      <HoldBadge ids={holdableIds(shipment)} />
    </Row>
  );
});

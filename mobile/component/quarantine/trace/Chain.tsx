import type { Trace } from '@runut/domain/evidence/trace';
import { spacedContainerNo } from '@runut/domain/shipment/container';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { useGo } from '../../../routes/useGo';
import { QcBadge } from '../../ui/Badge';
import { OnHoldBadge } from '../holds/HoldBadge';
import { TARGETS } from '../holds/targets';
import { BoxBar } from './BoxBar';
import { ChainLink } from './ChainLink';
import { ChainStage } from './ChainStage';

/** From orchards down to ports. A record opens its own trace, and the start opens its screen. */
export function Chain({ trace }: { trace: Trace }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { start, label, orchards } = trace;

  const linkTo = (kind: 'orchard' | 'lot' | 'shipment', id: string) => ({
    isStart: id === start.id || id === label?.shipmentId,
    onPress() {
      if (id === start.id) go.to(TARGETS[kind].screen, { id });
      else go.to('Trace', { start: { kind, id } });
    },
  });

  return (
    <View>
      <ChainStage name="orchards" stage={orchards}>
        {(orchard) => (
          <ChainLink
            key={orchard.id}
            {...linkTo('orchard', orchard.id)}
            title={orchard.name}
            lines={[format.orchard(orchard)]}
          >
            {orchard.onHold && <OnHoldBadge />}
          </ChainLink>
        )}
      </ChainStage>
      <ChainStage name="lots" stage={trace.lots}>
        {(lot) => (
          <ChainLink
            key={lot.id}
            {...linkTo('lot', lot.id)}
            title={lot.lotCode}
            lines={[
              ...(orchards.total > 1 ? [lot.orchardName] : []),
              t('trace.claimed', {
                claimed: format.kg(lot.claimedKg),
                estimate: format.kg(lot.estWeightKg),
              }),
            ]}
          >
            {lot.onHold && <OnHoldBadge />}
          </ChainLink>
        )}
      </ChainStage>
      <ChainStage name="shipments" stage={trace.shipments} sum={format.boxes(trace.boxes)}>
        {(shipment) => (
          <ChainLink
            key={shipment.id}
            {...linkTo('shipment', shipment.id)}
            title={spacedContainerNo(shipment.containerNo)}
            lines={[
              `${shipment.packingHouseName} · ${format.date(shipment.plannedShipDate)}`,
              t('trace.boundFor', {
                buyer: shipment.buyerName,
                port: shipment.destPort,
              }),
            ]}
          >
            <BoxBar shipment={shipment} />
            <View className="flex-row flex-wrap gap-1.5">
              <QcBadge status={shipment.qcStatus} />
              {shipment.onHold && <OnHoldBadge />}
            </View>
          </ChainLink>
        )}
      </ChainStage>
      <ChainStage name="destinations" stage={trace.destinations}>
        {({ destPort, buyerCountry, boxes, passedBoxes }) => (
          <ChainLink
            key={`${buyerCountry} ${destPort}`}
            title={`${destPort}, ${format.country(buyerCountry)}`}
            lines={[
              t('trace.arriving', {
                boxes: format.boxes(boxes),
                passed: format.number(passedBoxes),
              }),
            ]}
          />
        )}
      </ChainStage>
    </View>
  );
}

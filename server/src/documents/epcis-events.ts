import type { Hold } from '@runut/domain/evidence/hold';
import type { Lot } from '@runut/domain/lot/lot';
import { REGIONS } from '@runut/domain/place/regions';
import { isEditable } from '@runut/domain/shipment/qc';
import type { Shipment } from '@runut/domain/shipment/shipment';

export interface Story {
  shipment: Shipment;
  /** Those of its lots that the reader may see, for their estimates. */
  lots: Lot[];
  standingHolds: Hold[];
  publicUrl: string;
}

type IdKind = 'class' | 'obj' | 'loc' | 'sd' | 'event';

/** Growers have no GS1 company prefix, so everything is named by an address under the server's. */
export const idOf = ({ publicUrl }: Story, kind: IdKind, ...parts: (string | number)[]) =>
  `${publicUrl}/id/${kind}/${parts.join('.')}`;

const offsetOf = ({ shipment }: Story) => `+0${REGIONS[shipment.regionCode].offsetMinutes / 60}:00`;

const quantityOf = (story: Story, lotCode: string, kg: number | undefined) => ({
  epcClass: idOf(story, 'class', lotCode),
  ...(kg !== undefined && { quantity: kg, uom: 'KGM' }),
});

const atPlace = (story: Story, placeId: string) => ({
  eventTimeZoneOffset: offsetOf(story),
  bizLocation: { id: idOf(story, 'loc', placeId) },
});

function harvests(story: Story) {
  const estimates = new Map(story.lots.map(({ id, estWeightKg }) => [id, estWeightKg]));
  return story.shipment.lots.map(({ lotId, lotCode, harvestDate, orchardId }) => ({
    type: 'ObjectEvent',
    eventID: idOf(story, 'event', lotId, 'harvest'),
    // A harvest is recorded as a day, so its time is the start of that day.
    eventTime: `${harvestDate}T00:00:00.000${offsetOf(story)}`,
    ...atPlace(story, orchardId),
    action: 'ADD',
    bizStep: 'commissioning',
    disposition: 'active',
    quantityList: [quantityOf(story, lotCode, estimates.get(lotId))],
    ilmd: {
      'cbvmda:lotNumber': lotCode,
      'cbvmda:harvestStartDate': harvestDate,
      'cbvmda:harvestEndDate': harvestDate,
      'cbvmda:countryOfOrigin': 'ID',
    },
  }));
}

/** The load as it is now: closed at the last submit, or still being packed at the last edit. */
function packing(story: Story) {
  const { id, lots, history, qcStatus, updatedAt, packingHouseId } = story.shipment;
  const submits = history.filter(({ status }) => status === 'submitted');
  const closedAt = isEditable(qcStatus) ? undefined : submits.at(-1)?.at;
  const eventTime = closedAt ?? updatedAt;
  return {
    type: 'AggregationEvent',
    eventID: idOf(story, 'event', id, 'packing', Date.parse(eventTime)),
    eventTime,
    ...atPlace(story, packingHouseId),
    action: 'ADD',
    bizStep: 'packing',
    disposition: closedAt ? 'container_closed' : 'in_progress',
    parentID: idOf(story, 'obj', id),
    childQuantityList: lots.map((lot) => quantityOf(story, lot.lotCode, lot.netWeightKg)),
    destinationList: [
      { type: 'owning_party', destination: idOf(story, 'sd', id, 'buyer') },
      { type: 'location', destination: idOf(story, 'loc', id, 'port') },
    ],
    'runut:containerNo': story.shipment.containerNo,
    'runut:sealNo': story.shipment.sealNo,
    'runut:totalBoxes': story.shipment.totalBoxes,
  };
}

const observation = (story: Story, eventTime: string, ...name: (string | number)[]) => ({
  type: 'ObjectEvent',
  eventID: idOf(story, 'event', story.shipment.id, ...name),
  eventTime,
  eventTimeZoneOffset: offsetOf(story),
  action: 'OBSERVE',
  epcList: [idOf(story, 'obj', story.shipment.id)],
});

// The document leaves the agency, so it names no officer and gives no reason.
const inspections = (story: Story) =>
  story.shipment.history
    .filter(({ status }) => status !== 'submitted')
    .map(({ status, at }, place) => ({
      ...observation(story, at, 'inspection', place + 1),
      bizStep: 'inspecting',
      disposition: status === 'passed' ? 'conformant' : 'non_conformant',
      'runut:qcStatus': status,
    }));

// Without these, a held shipment would end on "conformant".
const holds = (story: Story) =>
  story.standingHolds.map(({ id, createdAt }) => ({
    ...observation(story, createdAt, 'hold', id),
    bizStep: 'holding',
    disposition: 'non_sellable_other',
  }));

export const eventsOf = (story: Story) =>
  [...harvests(story), packing(story), ...inspections(story), ...holds(story)].sort(
    (one, other) => Date.parse(one.eventTime) - Date.parse(other.eventTime),
  );

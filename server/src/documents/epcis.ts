import { produceName } from '@runut/domain/orchard/commodity';
import { REGIONS } from '@runut/domain/place/regions';
import { eventsOf, idOf, type Story } from './epcis-events';

const GS1_CONTEXT = 'https://ref.gs1.org/standards/epcis/2.0.0/epcis-context.jsonld';

type Element = [id: string, attributes: Record<string, string>];

const vocabulary = (type: string, elements: Element[]) => ({
  type: `urn:epcglobal:epcis:vtype:${type}`,
  vocabularyElementList: Array.from(new Map(elements), ([id, attributes]) => ({
    id,
    attributes: Object.entries(attributes).map(([name, attribute]) => ({ id: name, attribute })),
  })),
});

/** The names behind the identifiers: what the label shows, and the buyer. */
function masterData(story: Story) {
  const { shipment } = story;
  const province = {
    'cbvmda:state': REGIONS[shipment.regionCode].name,
    'cbvmda:countryCode': 'ID',
  };
  const abroad = (name: string) => ({
    'cbvmda:name': name,
    'cbvmda:countryCode': shipment.buyerCountry,
  });
  return [
    vocabulary(
      'EPCClass',
      shipment.lots.map((lot) => [
        idOf(story, 'class', lot.lotCode),
        { 'cbvmda:descriptionShort': produceName(lot, 'en') },
      ]),
    ),
    vocabulary('BusinessLocation', [
      ...shipment.lots.map(({ orchardId, orchardName, gaccRegNo }): Element => [
        idOf(story, 'loc', orchardId),
        { 'cbvmda:name': orchardName, ...province, 'runut:gaccRegNo': gaccRegNo },
      ]),
      [
        idOf(story, 'loc', shipment.packingHouseId),
        {
          'cbvmda:name': shipment.packingHouseName,
          ...province,
          'runut:regNo': shipment.packingHouseRegNo,
        },
      ],
      [idOf(story, 'loc', shipment.id, 'port'), abroad(shipment.destPort)],
    ]),
    vocabulary('SourceDest', [
      [idOf(story, 'sd', shipment.id, 'buyer'), abroad(shipment.buyerName)],
    ]),
  ];
}

/** A shipment's history as a GS1 EPCIS 2.0 document in JSON-LD. */
export const epcisDocument = (story: Story, now: Date) => ({
  '@context': [GS1_CONTEXT, { cbvmda: 'urn:epcglobal:cbv:mda:', runut: `${story.publicUrl}/ns/` }],
  type: 'EPCISDocument',
  schemaVersion: '2.0',
  creationDate: now.toISOString(),
  epcisHeader: { epcisMasterData: { vocabularyList: masterData(story) } },
  epcisBody: { eventList: eventsOf(story) },
});

import { boxRanges } from '@runut/domain/label/ranges';
import type { Trilingual } from '@runut/domain/languages';
import type { Shipment } from '@runut/domain/shipment/shipment';
import writeExcelFile, { type CellObject } from 'write-excel-file/node';
import { BOX_COLUMNS, country, HARVEST_COLUMNS, type Boxes, type Harvest } from './columns';
import { day, sheetOf, text, words } from './sheet';
import { QC_STATUS_NAMES, WORDS } from './wording';

export function packingList(shipment: Shipment, { onHold }: { onHold: boolean }): Promise<Buffer> {
  const facts: [Trilingual, CellObject][] = [
    [WORDS.container, text(shipment.containerNo)],
    [WORDS.seal, text(shipment.sealNo)],
    [WORDS.packingHouse, text(shipment.packingHouseName)],
    [WORDS.houseRegNo, text(shipment.packingHouseRegNo)],
    [WORDS.buyer, text(shipment.buyerName)],
    [WORDS.country, country(shipment.buyerCountry)],
    [WORDS.port, text(shipment.destPort)],
    [WORDS.shipDate, day(shipment.plannedShipDate)],
    [WORDS.qcStatus, words(QC_STATUS_NAMES[shipment.qcStatus])],
  ];
  if (onHold) facts.push([WORDS.hold, words(WORDS.onHold)]);

  const sheet = sheetOf<Harvest & Boxes>({
    name: 'Packing list',
    title: WORDS.packingList,
    facts,
    columns: [...HARVEST_COLUMNS, ...BOX_COLUMNS],
    items: Array.from(boxRanges(shipment.lots, null), ([range, lot]) => ({ ...lot, ...range })),
  });
  return writeExcelFile([sheet]).toBuffer();
}

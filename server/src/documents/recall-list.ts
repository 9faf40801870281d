import type { TraceMatch } from '@runut/domain/evidence/trace';
import type { Trilingual } from '@runut/domain/languages';
import { unclaimedKg, type Lot } from '@runut/domain/lot/lot';
import writeExcelFile, { type CellObject } from 'write-excel-file/node';
import { BOX_COLUMNS, country, HARVEST_COLUMNS } from './columns';
import type { RecalledLoad } from './queries';
import { day, sheetOf, text, words, type Column } from './sheet';
import { QC_STATUS_NAMES, WORDS } from './wording';

const LOAD_COLUMNS: Column<RecalledLoad>[] = [
  { caption: WORDS.container, width: 18, cell: ({ containerNo }) => text(containerNo) },
  { caption: WORDS.seal, width: 20, cell: ({ sealNo }) => text(sealNo) },
  { caption: WORDS.qcStatus, width: 30, cell: ({ qcStatus }) => words(QC_STATUS_NAMES[qcStatus]) },
  { caption: WORDS.hold, width: 34, cell: ({ onHold }) => (onHold ? words(WORDS.onHold) : null) },
  { caption: WORDS.buyer, width: 30, cell: ({ buyerName }) => text(buyerName) },
  { caption: WORDS.country, width: 24, cell: ({ buyerCountry }) => country(buyerCountry) },
  { caption: WORDS.port, width: 16, cell: ({ destPort }) => text(destPort) },
  { caption: WORDS.shipDate, width: 19, cell: ({ plannedShipDate }) => day(plannedShipDate) },
  ...BOX_COLUMNS,
  ...HARVEST_COLUMNS,
  { caption: WORDS.packingHouse, width: 30, cell: (load) => text(load.packingHouseName) },
  {
    caption: WORDS.serialStem,
    width: 40,
    cell: ({ isLabelled, lotCode, shortId }) => (isLabelled ? text(`${lotCode}-${shortId}`) : null),
  },
];

const LOT_COLUMNS: Column<Lot>[] = [
  ...HARVEST_COLUMNS,
  { caption: WORDS.harvestedKg, width: 18, cell: ({ estWeightKg }) => estWeightKg, summed: true },
  { caption: WORDS.claimedKg, width: 18, cell: ({ claimedKg }) => claimedKg, summed: true },
  { caption: WORDS.leftKg, width: 18, cell: unclaimedKg, summed: true },
];

interface Recall {
  start: TraceMatch;
  today: string;
  loads: RecalledLoad[];
  lots: Lot[];
}

/** The boxes to find, and on a second sheet the lots, whose unshipped fruit must be found too. */
export function recallList({ start, today, loads, lots }: Recall): Promise<Buffer> {
  const title = WORDS.recallList;
  const facts: [Trilingual, CellObject][] = [
    [WORDS.tracedFrom, text(`${start.name}, ${start.detail}`)],
    [WORDS.madeOn, day(today)],
  ];
  return writeExcelFile([
    sheetOf({ name: 'Boxes', title, facts, columns: LOAD_COLUMNS, items: loads }),
    sheetOf({ name: 'Lots', title, facts, columns: LOT_COLUMNS, items: lots }),
  ]).toBuffer();
}

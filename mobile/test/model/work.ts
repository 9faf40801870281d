import { randomUUID } from 'node:crypto';
import { isEditable } from '@runut/domain/shipment/qc';
import { houseInput, lotInput, orchardInput, shipmentInput } from '@runut/server/test/samples';
import { addLot, changeLot, removeLot } from '../../services/records/lots';
import { addOrchard, changeOrchard, removeOrchard } from '../../services/records/orchards';
import { addHouse, changeHouse, removeHouse } from '../../services/records/packing-houses';
import { removePhoto } from '../../services/records/photos';
import * as shipments from '../../services/records/shipments';
import { takePhoto } from '../support/work';
import { MARKED } from './ledger';

// What users do with records. Each write carries a value that no other has, to be followed by.

const ADD = {
  orchards: addOrchard,
  lots: addLot,
  packingHouses: addHouse,
  shipments: shipments.addShipment,
};
const CHANGE = {
  orchards: changeOrchard,
  lots: changeLot,
  packingHouses: changeHouse,
  shipments: shipments.changeShipment,
};
const REMOVE = {
  orchards: removeOrchard,
  lots: removeLot,
  photos: removePhoto,
  packingHouses: removeHouse,
  shipments: shipments.removeShipment,
};

const DAYS = ['2026-09-15', '2026-09-16'];
const sharedGacc = ({ dice }) => `SHARED-${dice.below(3)}`;

/** One of the phone's records. They are put in the order of making, since their ids are random. */
async function pick({ dice, ledger, phone }, kind, isFit = () => true) {
  const records = (await phone.all(kind)).filter(isFit);
  // Faults hide where several writes meet on one record.
  const lastId = ledger.claims.findLast((claim) => claim.kind === kind)?.id;
  const last = !dice.oneIn(3) && records.find(({ id }) => id === lastId);
  return last || dice.oneOf(records.sort((a, b) => ledger.ageOf(a.id) - ledger.ageOf(b.id)));
}

async function someLoad(turn) {
  const [house, ...lots] = [
    await pick(turn, 'packingHouses'),
    await pick(turn, 'lots'),
    await pick(turn, 'lots'),
  ];
  return house && lots[0] && shipmentInput(house.id, [...new Set(lots.map(({ id }) => id))]);
}

const INPUTS = {
  orchards: (turn) => orchardInput(turn.dice.oneIn(2) && { gaccRegNo: sharedGacc(turn) }),
  packingHouses: () => houseInput(),
  shipments: someLoad,
  async lots(turn) {
    const orchard = await pick(turn, 'orchards');
    return orchard && lotInput(orchard.id, { harvestDate: turn.dice.oneOf(DAYS) });
  },
};

/** Edits that the server may refuse, or that other records depend on. */
const RISKY_EDITS = {
  orchards: (turn) =>
    turn.dice.oneOf([
      { gaccRegNo: sharedGacc(turn) },
      { commodity: 'salak' },
      { lat: turn.dice.below(5) },
    ]),
  lots: ({ dice }) => ({ harvestDate: dice.oneOf(DAYS) }),
  packingHouses: ({ dice }) => ({ lng: 100 + dice.below(5), accuracyM: 8 }),
  async shipments(turn) {
    const field = turn.dice.oneOf(['lots', 'packingHouseId']);
    const load = await someLoad(turn);
    return load && { [field]: load[field] };
  },
};

const add = (kind) => async (turn) => {
  const { ledger, phone } = turn;
  const input = await INPUTS[kind](turn);
  if (!input) return;
  const id = randomUUID();
  const marks = Object.fromEntries(MARKED[kind].map((field) => [field, ledger.mark(field)]));
  ledger.claim(
    phone,
    { kind, action: 'create', id },
    ADD[kind](phone.session, id, { ...input, ...marks }),
  );
};

const change = (kind) => async (turn) => {
  const { dice, ledger, phone } = turn;
  const opened = phone.openForms[kind] ?? (await pick(turn, kind));
  // A form may stay open for a while, as pulls change the record under it.
  phone.openForms[kind] = dice.oneIn(6) ? opened : undefined;
  if (!opened || phone.openForms[kind]) return;
  const field = dice.oneOf(MARKED[kind]);
  const value = ledger.mark(field);
  const edit = { [field]: value, ...(dice.oneIn(3) && (await RISKY_EDITS[kind](turn))) };
  ledger.saw(phone, opened[field]);
  ledger.claim(
    phone,
    { kind, action: 'edit', id: opened.id, field, value },
    CHANGE[kind](phone.session, opened, edit),
  );
};

const remove = (kind) => async (turn) => {
  const { ledger, phone } = turn;
  const record = await pick(turn, kind);
  if (record)
    ledger.claim(
      phone,
      { kind, action: 'delete', id: record.id, lotId: record.lotId },
      REMOVE[kind](phone.session, record),
    );
};

async function photograph(turn) {
  const { ledger, phone, jpeg } = turn;
  const lot = await pick(turn, 'lots');
  if (!lot) return;
  // The photo's id is the first that the app draws.
  const ids = [randomUUID()];
  const claim = { kind: 'photos', action: 'create', id: ids[0], lotId: lot.id };
  const random = { uuid: () => ids.pop() ?? randomUUID() };
  ledger.claim(
    phone,
    claim,
    takePhoto({ ...phone, session: { ...phone.session, random } }, lot, jpeg),
  );
}

async function submit(turn) {
  const { ledger, phone } = turn;
  const seen = await pick(turn, 'shipments', ({ qcStatus }) => isEditable(qcStatus));
  if (!seen) return;
  const claim = { kind: 'shipments', action: 'submit', id: seen.id, seen };
  ledger.claim(phone, claim, shipments.submitShipment(phone.session, seen));
}

async function decide(turn) {
  const { dice, ledger, phone } = turn;
  const seen = await pick(turn, 'shipments', ({ qcStatus }) => qcStatus === 'submitted');
  if (!seen) return;
  const value = ledger.mark('qcReason');
  const decision = {
    qcStatus: dice.weighted({ returned: 4, passed: 2, failed: 1 }),
    qcReason: value,
    seenFindings: dice.oneIn(3) ? [] : await turn.findingsOf(seen.id),
  };
  const claim = {
    kind: 'shipments',
    action: 'decide',
    id: seen.id,
    field: 'qcReason',
    value,
    seen,
  };
  ledger.claim(phone, claim, shipments.decideShipment(phone.session, seen, decision));
}

/** For each role, its work and how often it is done. */
export const WORK = {
  operator: {
    addOrchard: [2, add('orchards')],
    changeOrchard: [5, change('orchards')],
    removeOrchard: [1, remove('orchards')],
    addLot: [4, add('lots')],
    changeLot: [4, change('lots')],
    removeLot: [2, remove('lots')],
    photograph: [4, photograph],
    removePhoto: [1, remove('photos')],
  },
  packhouse_admin: {
    addHouse: [1, add('packingHouses')],
    changeHouse: [2, change('packingHouses')],
    removeHouse: [1, remove('packingHouses')],
    addShipment: [3, add('shipments')],
    changeShipment: [5, change('shipments')],
    removeShipment: [1, remove('shipments')],
    submit: [3, submit],
  },
  officer: { decide: [5, decide], removePhoto: [1, remove('photos')] },
};

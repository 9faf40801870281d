import { randomBytes } from 'node:crypto';
import { informedDecision } from '@runut/domain/evidence/finding';
import { assertHarvested, editLot, lotCreate, lotPatch } from '@runut/domain/lot/lot';
import { lotCode } from '@runut/domain/lot/lot-code';
import {
  editOrchard,
  orchardCreate,
  orchardPatch,
  settleOrchard,
} from '@runut/domain/orchard/orchard';
import { packingHouseCreate, packingHousePatch } from '@runut/domain/packing-house/packing-house';
import { assertRoomForPhoto } from '@runut/domain/photo/photo';
import { completePlace, withEdit } from '@runut/domain/place/location';
import { Problem } from '@runut/domain/problem/problem';
import { validate } from '@runut/domain/problem/validate';
import * as qc from '@runut/domain/shipment/qc';
import { lotIdsOf, shipmentCreate, shipmentPatch } from '@runut/domain/shipment/shipment';
import { shortIdFrom } from '@runut/domain/short-id';

function refuseIf(condition, code) {
  if (condition) throw new Problem(code);
}

const UNDECIDED = { qcReason: null, qcOfficerId: null, qcAt: null };

/** For each kind and action, the fields that the write sets. Each throws the server's refusals. */
export function writesTo({ live, read, get, update }) {
  const sequences = new Map();
  const having = (kind, field, id) => live(kind).filter((record) => record[field] === id);
  const hasLots = (id) => having('lots', 'orchardId', id).length > 0;
  const isInShipment = (id) => having('deliveries', 'lotId', id).length > 0;

  function withFreeGacc(orchard) {
    if (having('orchards', 'gaccRegNo', orchard.gaccRegNo).some(({ id }) => id !== orchard.id))
      throw Problem.at('gaccRegNo', 'duplicate_gacc');
    return orchard;
  }

  function withNextCode({ sequence = 1, ...lot }) {
    const day = lot.orchardId + lot.harvestDate;
    sequences.set(day, Math.max((sequences.get(day) ?? 0) + 1, sequence));
    return { ...lot, lotCode: lotCode(get(lot.orchardId), lot.harvestDate, sequences.get(day)) };
  }

  function loaded(user, shipment) {
    const { regionCode } = read(user, 'packingHouses', shipment.packingHouseId);
    const usable = having('lots', 'regionCode', regionCode).map(({ id }) => id);
    const at = lotIdsOf(shipment).findIndex((id) => !usable.includes(id));
    if (at >= 0) throw Problem.at(`lots.${at}.lotId`, 'lot_unavailable');
    return { ...shipment, regionCode };
  }

  const moved = ({ user, record, now }, status, reason) => ({
    qcStatus: status,
    history: [...record.history, { status, at: now, actorName: user.fullName, reason }],
  });

  return {
    orchards: {
      create({ user, body }) {
        const fields = withFreeGacc(settleOrchard(validate(orchardCreate, body)));
        const isFree = fields.shortId && having('orchards', 'shortId', fields.shortId).length === 0;
        const shortId = isFree ? fields.shortId : shortIdFrom(randomBytes(4));
        return { ...fields, shortId, ownerUserId: user.id, regionCode: user.regionCode };
      },
      edit: ({ record, body }) =>
        withFreeGacc(
          editOrchard(record, validate(orchardPatch, body), { hasLots: hasLots(record.id) }),
        ),
      delete: ({ record }) => refuseIf(hasLots(record.id), 'orchard_has_lots'),
    },
    lots: {
      create({ user, body }) {
        const fields = validate(lotCreate, body);
        const { regionCode } = read(user, 'orchards', fields.orchardId);
        assertHarvested(fields.harvestDate, regionCode, new Date());
        return withNextCode({ notes: '', ...fields, regionCode, createdBy: user.id });
      },
      edit({ record, body }) {
        const facts = { inShipment: isInShipment(record.id), now: new Date() };
        const edited = editLot(record, validate(lotPatch, body), facts);
        return edited.harvestDate === record.harvestDate ? edited : withNextCode(edited);
      },
      delete({ record, now }) {
        refuseIf(isInShipment(record.id), 'lot_in_shipment');
        for (const { id } of having('photos', 'lotId', record.id)) update(id, { deletedAt: now });
      },
    },
    photos: {
      create({ user, body: { lotId } }) {
        assertRoomForPhoto(having('photos', 'lotId', read(user, 'lots', lotId).id).length);
        return { lotId, uploadState: 'queued' };
      },
      delete({ user, record }) {
        if (record.uploadState !== 'done') return;
        refuseIf(user.role !== 'operator', 'wrong_role');
        const deliveries = having('deliveries', 'lotId', record.lotId);
        refuseIf(
          deliveries.some(({ qcStatus }) => qcStatus !== 'draft'),
          'photo_is_evidence',
        );
      },
    },
    packingHouses: {
      create({ user, body }) {
        const fields = validate(packingHouseCreate, body);
        return {
          ...fields,
          ...completePlace(fields),
          adminUserId: user.id,
          regionCode: user.regionCode,
        };
      },
      edit: ({ record, body }) => withEdit(record, validate(packingHousePatch, body)),
      delete: ({ record }) =>
        refuseIf(
          having('shipments', 'packingHouseId', record.id).length > 0,
          'house_has_shipments',
        ),
    },
    shipments: {
      create: ({ user, body }) => ({
        ...loaded(user, validate(shipmentCreate, body)),
        ...UNDECIDED,
        shortId: shortIdFrom(randomBytes(8)),
        qcStatus: 'draft',
        history: [],
        labelRuns: [],
      }),
      edit({ user, record, body }) {
        qc.assertEditable(record.qcStatus);
        return loaded(user, { ...record, ...validate(shipmentPatch, body) });
      },
      delete: ({ record }) => qc.assertEditable(record.qcStatus),
      submit(call) {
        qc.assertSubmittable(call.record.qcStatus);
        const awaited = having('photos', 'uploadState', 'queued').map(({ lotId }) => lotId);
        qc.assertPhotosArrived(call.record.lots.filter(({ lotId }) => awaited.includes(lotId)));
        return { ...UNDECIDED, ...moved(call, 'submitted', null) };
      },
      decide(call) {
        const decision = validate(informedDecision, call.body);
        qc.assertDecidable(call.record.qcStatus, decision);
        const qcReason = decision.qcReason || null;
        return {
          qcReason,
          qcOfficerId: call.user.id,
          qcAt: call.now,
          ...moved(call, decision.qcStatus, qcReason),
        };
      },
    },
  };
}

import {
  houseInput,
  lotInput,
  orchardInput,
  photoForm,
  sampleJpeg,
  shipmentInput,
} from './samples';

// Each makes a record through the API, and whatever it needs that was not given.

export const addOrchard = (grower, more = {}) =>
  grower.must('POST', '/orchards', orchardInput(more));

export const addLot = async (grower, more = {}) =>
  grower.must('POST', '/lots', lotInput(more.orchardId ?? (await addOrchard(grower)).id, more));

export const addPhoto = async (grower, lotId, more = {}) =>
  grower.must('POST', `/lots/${lotId}/photos`, photoForm(await sampleJpeg(), more));

export const addHouse = (packer, more = {}) =>
  packer.must('POST', '/packing-houses', houseInput(more));

/** A shipment brought to `status`. */
export async function addShipment(
  { grower, packer, officer },
  status = 'draft',
  { lotIds, ...more } = {},
) {
  const input = shipmentInput(
    more.packingHouseId ?? (await addHouse(packer)).id,
    lotIds ?? (more.lots ? [] : [(await addLot(grower)).id]),
    more,
  );
  const draft = await packer.must('POST', '/shipments', input);
  if (status === 'draft') return draft;
  const submitted = await packer.must('POST', `/shipments/${draft.id}/submit`);
  if (status === 'submitted') return submitted;
  const qcReason = status === 'passed' ? undefined : 'Mealybugs in two boxes';
  return officer.must('POST', `/shipments/${draft.id}/qc`, { qcStatus: status, qcReason });
}

/** Follows `/sync` to its end, and gathers the pages. */
export async function pullAll(client, cursor = '', limit = 2000) {
  const pulled = { changed: {}, deleted: {}, reset: null, cursor, pages: 0 };
  for (let hasMore = true; hasMore; pulled.pages += 1) {
    const page = await client.must('GET', `/sync?cursor=${pulled.cursor}&limit=${limit}`);
    for (const part of ['changed', 'deleted']) {
      for (const [kind, items] of Object.entries(page[part]))
        (pulled[part][kind] ??= []).push(...items);
    }
    pulled.reset ??= page.reset;
    pulled.cursor = page.nextCursor;
    hasMore = page.hasMore;
  }
  return pulled;
}

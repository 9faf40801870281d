import { lotFields } from '@runut/domain/lot/lot';
import { orchardFields } from '@runut/domain/orchard/orchard';
import { packingHouseFields } from '@runut/domain/packing-house/packing-house';
import { placeFields } from '@runut/domain/place/location';
import { shipmentFields, type Load } from '@runut/domain/shipment/shipment';
import type { EditableKind } from '../api/api';
import type { Entry, Fields, NewEntry, Step } from '../database/outbox';

/** What the server takes of each kind of record. It works out the rest. */
export const FIELDS: Record<EditableKind, readonly string[]> = {
  orchards: orchardFields.keyof().options,
  packingHouses: packingHouseFields.keyof().options,
  lots: lotFields.keyof().options,
  shipments: shipmentFields.keyof().options,
};

/** These change together or not at all: half of one place and half of another is nowhere. */
const GROUPS = [Object.keys(placeFields), ['commodity', 'commodityOther']];

/** What else a record shows differently when one of these fields is edited. */
const FOLLOWERS: Record<string, string[]> = {
  harvestDate: ['lotCode'],
  lots: ['totalBoxes'],
  packingHouseId: ['packingHouseName', 'packingHouseRegNo'],
};

export const groupOf = (field: string) => GROUPS.find((group) => group.includes(field)) ?? [field];

function valueOf(record: Fields, field: string): unknown {
  const value = record[field] ?? null;
  if (field !== 'lots' || !value) return value;
  return (value as Load[]).map(({ lotId, boxes, netWeightKg }) => ({ lotId, boxes, netWeightKg }));
}

/** Some of a record's fields, as they are sent and compared. */
export const valuesOf = (record: Fields, fields: readonly string[]): Fields =>
  Object.fromEntries(fields.map((field) => [field, valueOf(record, field)]));

export const differ = (a: Fields, b: Fields, fields: readonly string[]): boolean =>
  JSON.stringify(valuesOf(a, fields)) !== JSON.stringify(valuesOf(b, fields));

/** The ids of the records that these fields place a record under. */
export const parentsIn = ({ orchardId, packingHouseId }: Fields) =>
  [orchardId, packingHouseId].filter((id) => typeof id === 'string');

function changeOf(before: Fields, after: Fields, fields: string[]) {
  const shown = fields.flatMap((field) => [field, ...(FOLLOWERS[field] ?? [])]);
  const body = valuesOf(after, fields);
  return {
    body,
    seen: valuesOf(before, fields),
    effect: Object.fromEntries(shown.map((field) => [field, after[field]])),
    needs: parentsIn(body),
  };
}

export const titleOf = (record: Fields) =>
  String(record.name ?? record.lotCode ?? record.containerNo);

/** An edit of only what differs, so that whatever else has changed meanwhile survives. */
export function editStep(
  kind: EditableKind,
  opened: { id: string },
  edited: object,
): Step | undefined {
  const [before, after] = [{ ...opened }, { ...edited }];
  const fields = FIELDS[kind].filter((field) => differ(before, after, groupOf(field)));
  if (fields.length === 0) return undefined;
  const change = changeOf(before, after, fields);
  return { kind, action: 'edit', recordId: opened.id, title: titleOf(after), ...change };
}

/** What is left of an edit without these fields, if anything is. */
export function withoutFields(edit: Entry, dropped: readonly string[]): Entry | undefined {
  const kept = Object.keys(edit.body).filter((field) => !dropped.includes(field));
  return kept.length > 0 ? { ...edit, ...changeOf(edit.seen, edit.effect, kept) } : undefined;
}

/** A create or an edit with later edits of its record folded in. */
export const withEdits = (first: Entry, edits: readonly NewEntry[]): Entry =>
  edits.reduce<Entry>((sum, edit) => {
    const body = { ...sum.body, ...edit.body };
    return {
      ...sum,
      title: edit.title,
      body,
      effect: { ...sum.effect, ...edit.effect },
      seen: { ...edit.seen, ...sum.seen },
      needs: parentsIn(body),
      isRecreate: sum.action === 'create' && sum.isInDoubt,
    };
  }, first);

/** The fields that both this edit and someone else changed, to different values. */
export const clashingFields = ({ body, seen }: Entry, server: Fields): string[] =>
  Object.keys(body).filter(
    (field) => differ(server, seen, groupOf(field)) && differ(server, body, groupOf(field)),
  );

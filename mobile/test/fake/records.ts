import { randomUUID } from 'node:crypto';
import { may } from '@runut/domain/account/permissions';
import { Problem } from '@runut/domain/problem/problem';
import { MAX_PHOTO_BYTES } from '@runut/domain/photo/photo';
import { createStore } from './store';
import { writesTo } from './writes';

function permissionFor({ kind, action }) {
  if (action === 'decide') return 'inspect';
  if (kind === 'photos' && action === 'delete') return 'removePhoto';
  return kind === 'packingHouses' || kind === 'shipments' ? 'pack' : 'grow';
}

/** The fake's calls on records. Each takes the signed-in user first. */
export function recordCalls(settings) {
  const store = createStore();
  const writes = writesTo(store);
  const usedKeys = new Set();
  const photoBytes = new Map();

  function apply(user, { kind, action, recordId: id, body: { version, ...body } }) {
    const now = new Date().toISOString();
    const stamp = (next) => kind !== 'photos' && { version: next, updatedAt: now };
    if (action === 'create') {
      if (!store.get(id))
        store.insert(kind, user.id, { ...writes[kind].create({ user, body }), id, ...stamp(1) });
      else if (!store.isOwner(user, id)) throw new Problem('id_taken');
      return;
    }
    const record = store.read(user, kind, id);
    if (version !== undefined && version !== record.version) throw new Problem('stale_version');
    store.update(id, {
      ...writes[kind][action]({ user, record, body, now }),
      ...stamp(record.version + 1),
      ...(action === 'delete' && { deletedAt: now }),
    });
  }

  function push(user, write) {
    if (!may(user.role, permissionFor(write))) throw new Problem('wrong_role');
    if (!usedKeys.has(user.id + write.idempotencyKey)) apply(user, write);
    usedKeys.add(user.id + write.idempotencyKey);
    store.derive();
    return write.action === 'delete' ? undefined : store.get(write.recordId);
  }

  return {
    push,
    read: store.read,

    pull(user, cursor, limit = settings.pageSize) {
      const scope = `${user.role}/${user.regionCode}`;
      const given = cursor ? JSON.parse(cursor) : { scope, after: 0 };
      const { after, isPaging } = given.scope === scope ? given : { after: 0, isPaging: false };
      const all = store.changedAfter(user, after);
      const rows = all.slice(0, limit);
      const hasMore = all.length > rows.length;
      const [changed, deleted] = [{}, {}];
      for (const { kind, record } of rows) {
        const hidden = kind === 'orchards' && user.role === 'officer' && { ownerIdNo: null };
        if (record.deletedAt) (deleted[kind] ??= []).push(record.id);
        else (changed[kind] ??= []).push({ ...record, ...hidden });
      }
      return {
        reset: given.scope === scope ? null : 'access',
        changed,
        deleted,
        total: hasMore && !isPaging ? all.length : null,
        hasMore,
        nextCursor: JSON.stringify({
          scope,
          after: rows.at(-1)?.changedAt ?? after,
          isPaging: hasMore,
        }),
        user,
      };
    },

    async uploadPhoto(user, { id, lotId, stamp, part }) {
      const bytes = new Uint8Array(await part.arrayBuffer());
      if (bytes.length > MAX_PHOTO_BYTES)
        throw new Problem('too_large', { params: { limit: MAX_PHOTO_BYTES } });
      if (bytes[0] !== 0xff || bytes.at(-1) !== 0xd9) throw new Problem('not_a_jpeg');
      const announce = { kind: 'photos', action: 'create', recordId: id, body: { lotId } };
      const photo = push(user, { ...announce, idempotencyKey: id });
      if (photo.uploadState === 'done') return photo;
      store.read(user, 'lots', lotId);
      if (photo.deletedAt) throw new Problem('photo_withdrawn');
      photoBytes.set(id, bytes);
      store.update(id, {
        ...stamp,
        uploadState: 'done',
        storageKey: `${id}.jpg`,
        sizeBytes: bytes.length,
        uploadedAt: new Date().toISOString(),
      });
      return store.get(id);
    },

    downloadPhoto(user, id) {
      if (store.read(user, 'photos', id).uploadState !== 'done') throw new Problem('not_found');
      return photoBytes.get(id);
    },

    issueLabels(user, { shipmentId, boxesPerLabel = null }) {
      if (!may(user.role, 'pack')) throw new Problem('wrong_role');
      const { qcStatus, lots, labelRuns } = store.read(user, 'shipments', shipmentId);
      if (qcStatus !== 'passed') throw new Problem('not_passed');
      const issued = labelRuns.find((run) => run.boxesPerLabel === boxesPerLabel);
      if (issued) return issued;
      const run = {
        id: randomUUID(),
        boxesPerLabel,
        firstNumber: labelRuns.reduce((next, { labelCount }) => next + labelCount, 1),
        labelCount: lots.reduce(
          (sum, { boxes }) => sum + Math.ceil(boxes / (boxesPerLabel ?? boxes)),
          0,
        ),
        verifyBaseUrl: `${settings.url}/verify`,
        createdAt: new Date().toISOString(),
      };
      store.update(shipmentId, { labelRuns: [...labelRuns, run] });
      return run;
    },
  };
}

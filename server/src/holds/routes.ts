import { randomUUID } from 'node:crypto';
import { holdCreate, holdTarget, type HoldReach } from '@runut/domain/evidence/hold';
import { recordId } from '@runut/domain/record';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from '../database/database';
import { when } from '../database/fragments';
import { changeRecord } from '../http/record-routes';
import { ok, route, saved } from '../http/route';
import { holdReply } from '../openapi/records';
import { pageOf, shapeOf } from '../openapi/shape';
import { pageQuery } from '../records/cursor';
import { list, read } from '../records/resource';
import { write } from '../records/write';
import { holds, insertHold, markLifted } from './queries';
import { measureReach, readTarget } from './targets';

const reachReply = shapeOf<HoldReach>()({
  targetName: z.string(),
  shipments: z.int(),
  boxes: z.int().describe('Every box of those shipments: a container is held whole.'),
  ownBoxes: z.int().describe('Those of the boxes that came from the target itself.'),
  passedShipments: z.int(),
});

export const holdRoutes = [
  route({
    method: 'get',
    path: '/holds',
    summary: 'List holds, standing and lifted, newest first',
    access: 'useApp',
    query: pageQuery.extend({ targetId: recordId.optional() }),
    reply: pageOf(holdReply),
    async handle({ db, user, query }) {
      const filter = when(query.targetId, (id) => sql`AND holds.target_id = ${id}`);
      return ok(await list(db, holds, user, query, filter));
    },
  }),
  route({
    method: 'get',
    path: '/holds/reach',
    summary: 'How many shipments and boxes a hold on a record touches',
    access: 'inspect',
    query: holdTarget,
    reply: reachReply,
    refusals: ['not_found'],
    async handle({ db, user, query }) {
      const { name } = await readTarget(db, user, query);
      return ok({ targetName: name, ...(await measureReach(db, query)) });
    },
  }),
  route({
    method: 'post',
    path: '/holds',
    summary: 'Put an orchard, packing house, lot or shipment on hold',
    access: 'inspect',
    body: holdCreate,
    reply: holdReply,
    creates: true,
    refusals: ['not_found', 'already_on_hold'],
    async handle(call) {
      const { user, body } = call;
      const id = body.id ?? randomUUID();
      async function act(tx: Queryable) {
        const target = await readTarget(tx, user, body, { locked: true });
        await insertHold(tx, user, { ...body, id }, target);
        return { after: await read(tx, holds, user, id) };
      }
      return saved(await write(call, { resource: holds, action: 'hold', ownId: body.id, act }));
    },
  }),
  route({
    method: 'post',
    path: '/holds/:id/lift',
    summary: 'Lift a hold',
    access: 'inspect',
    reply: holdReply,
    handle: (call) =>
      changeRecord(call, holds, 'lift', async (tx, hold) => {
        if (hold.liftedAt) return hold;
        await markLifted(tx, call.user, hold.id);
        return read(tx, holds, call.user, hold.id);
      }).then(saved),
  }),
];

import type { User } from '@runut/domain/account/account';
import type { Permission } from '@runut/domain/account/permissions';
import type { Sql } from 'sql-template-tag';
import type { z } from 'zod';
import type { Queryable } from '../database/database';
import { pageOf } from '../openapi/shape';
import type { PageQuery } from '../records/cursor';
import { assertCurrent, list, lock, read, type Resource, type Stored } from '../records/resource';
import { write } from '../records/write';
import { NO_CONTENT, ok, route, saved, type Call, type Route } from './route';

/** Locks the record that the path names, and changes it in one audited write. */
export const changeRecord = <Item extends Stored>(
  call: Call,
  resource: Resource<Item>,
  action: string,
  change: (tx: Queryable, before: Item) => Promise<Item>,
) =>
  write(call, {
    resource,
    action,
    async act(tx) {
      const before = await lock(tx, resource, call.user, call.id);
      return { before, after: await change(tx, before) };
    },
  });

interface RecordRoutes<Item extends Stored, Create, Patch, Query> {
  path: string;
  noun: string;
  resource: Resource<Item>;
  reply: z.ZodType<Item>;
  writers: Permission;
  schemas: { create: z.ZodType<Create>; patch: z.ZodType<Patch>; list: z.ZodType<Query> };
  filter?: (query: Query) => Sql;
  create: (tx: Queryable, user: User, input: Create) => Promise<Item>;
  edit: (tx: Queryable, item: Item, edit: Omit<Patch, 'version'>, user: User) => Promise<Item>;
  remove: (tx: Queryable, item: Item) => Promise<Item>;
}

/** List, read, create, edit and delete, for a record that users keep. */
export function recordRoutes<
  Item extends Stored,
  Create extends { id?: string },
  Patch extends { version?: number },
  Query extends PageQuery,
>(definition: RecordRoutes<Item, Create, Patch, Query>): Route[] {
  const { path, noun, resource, reply, writers, schemas, filter, create, edit, remove } =
    definition;
  return [
    route({
      method: 'get',
      path,
      summary: `List ${noun}s, newest first`,
      access: 'signedIn',
      query: schemas.list,
      reply: pageOf(reply),
      bulky: true,
      handle: async ({ db, user, query }) =>
        ok(await list(db, resource, user, query, filter?.(query))),
    }),
    route({
      method: 'get',
      path: `${path}/:id`,
      summary: `Read one ${noun}`,
      access: 'signedIn',
      reply,
      handle: async ({ db, user, id }) => ok(await read(db, resource, user, id)),
    }),
    route({
      method: 'post',
      path,
      summary: `Create one ${noun}`,
      access: writers,
      body: schemas.create,
      reply,
      creates: true,
      async handle(call) {
        const act = async (tx: Queryable) => ({ after: await create(tx, call.user, call.body) });
        return saved(await write(call, { resource, action: 'create', ownId: call.body.id, act }));
      },
    }),
    route({
      method: 'patch',
      path: `${path}/:id`,
      summary: `Edit one ${noun}`,
      access: writers,
      body: schemas.patch,
      reply,
      async handle(call) {
        const { version, ...fields } = call.body;
        const written = await changeRecord(call, resource, 'edit', (tx, before) => {
          assertCurrent(before, version);
          return edit(tx, before, fields, call.user);
        });
        return saved(written);
      },
    }),
    route({
      method: 'delete',
      path: `${path}/:id`,
      summary: `Delete one ${noun}`,
      access: writers,
      async handle(call) {
        await changeRecord(call, resource, 'delete', remove);
        return NO_CONTENT;
      },
    }),
  ];
}

import type { Role, User } from '@runut/domain/account/account';
import { Problem } from '@runut/domain/problem/problem';
import { recordId, type Page } from '@runut/domain/record';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from '../database/database';
import { NEXT_VERSION, when } from '../database/fragments';
import { cursorTime, readCursor, toPage, type PageQuery } from './cursor';

export interface Stored {
  id: string;
  createdAt: string;
  version?: number;
}

type Extent = 'one' | 'many';

/** How one kind of record is read, and by whom. Lists, single reads, sync and exports all use it. */
export interface Resource<Item extends Stored> {
  table: string;
  columns(user: User, extent: Extent): Sql;
  joins?: Sql;
  /** The rows that each role may see. A role that is left out sees none. */
  visibility: Partial<Record<Role, (user: User) => Sql>>;
  /** Set for a table that has no `deleted_at`. */
  permanent?: true;
  /** The values that the audit trail follows. */
  audited?(item: Item): object;
}

export const visibleTo = (resource: Resource<Stored>, user: User): Sql =>
  sql`(${resource.visibility[user.role]?.(user) ?? sql`false`})`;

const notDeleted = ({ table, permanent }: Resource<Stored>): Sql =>
  permanent ? empty : sql`AND ${raw(table)}.deleted_at IS NULL`;

const selectVisible = (resource: Resource<Stored>, user: User, extent: Extent): Sql => sql`
  SELECT ${resource.columns(user, extent)} FROM ${raw(resource.table)} ${resource.joins ?? empty}
  WHERE ${visibleTo(resource, user)}`;

export function orNotFound<Item>(item: Item | undefined): Item {
  if (item === undefined) throw new Problem('not_found');
  return item;
}

export const findEvenIfDeleted = <Item extends Stored>(
  db: Queryable,
  resource: Resource<Item>,
  user: User,
  id: string,
) =>
  db.first<Item>(
    sql`${selectVisible(resource, user, 'one')} AND ${raw(resource.table)}.id = ${id}`,
  );

/** One record. What the user may not see is `not_found`, as if it did not exist. */
export async function read<Item extends Stored>(
  db: Queryable,
  resource: Resource<Item>,
  user: User,
  id: string,
): Promise<Item> {
  const item = await db.first<Item>(sql`
    ${selectVisible(resource, user, 'one')} AND ${raw(resource.table)}.id = ${id} ${notDeleted(resource)}`);
  return orNotFound(item);
}

/** Reads a record and keeps other writers from it until the transaction ends. */
export async function lock<Item extends Stored>(
  tx: Queryable,
  resource: Resource<Item>,
  user: User,
  id: string,
): Promise<Item> {
  // A statement that waits for a lock still sees joined rows as they were, so the read comes after.
  await tx.run(sql`SELECT FROM ${raw(resource.table)} WHERE id = ${id} FOR NO KEY UPDATE`);
  return read(tx, resource, user, id);
}

export function assertCurrent(item: Stored, seenVersion: number | undefined): void {
  if (seenVersion !== undefined && seenVersion !== item.version) throw new Problem('stale_version');
}

export async function softDelete<Item extends Stored>(
  tx: Queryable,
  resource: Resource<Item>,
  item: Item,
): Promise<Item> {
  const deleted = await tx.one<object>(sql`
    UPDATE ${raw(resource.table)} SET deleted_at = now(), ${NEXT_VERSION} WHERE id = ${item.id}
    RETURNING deleted_at AS "deletedAt", version`);
  return { ...item, ...deleted };
}

const listPosition = z.tuple([cursorTime, recordId]);

/** A page of records, newest first. `filter` is further `AND` conditions. */
export async function list<Item extends Stored>(
  db: Queryable,
  resource: Resource<Item>,
  user: User,
  { cursor, limit }: PageQuery,
  filter = empty,
): Promise<Page<Item>> {
  const table = raw(resource.table);
  const after = when(
    readCursor(listPosition, cursor),
    ([createdAt, id]) => sql`AND (${table}.created_at, ${table}.id) < (${createdAt}, ${id})`,
  );
  const rows = await db.all<Item>(sql`
    ${selectVisible(resource, user, 'many')} ${notDeleted(resource)} ${filter} ${after}
    ORDER BY ${table}.created_at DESC, ${table}.id DESC LIMIT ${limit + 1}`);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

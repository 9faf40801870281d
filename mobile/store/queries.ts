import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { PAGE_SIZE } from '../services/database/records';
import { toFailure, type Failure } from '../services/failure';
import type { Auth } from '../services/session/auth';
import type { Session } from '../services/session/session';

/** Reads of the phone's database. Every write or pull refreshes those that are on screen. */
export const localQueries = createApi({
  reducerPath: 'local',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['Records'],
  keepUnusedDataFor: 10,
  endpoints: () => ({}),
});

/** Reads that need the server by nature. Kept apart, so that a slow one delays no local refresh. */
export const serverQueries = createApi({
  reducerPath: 'server',
  baseQuery: fakeBaseQuery<Failure>(),
  refetchOnMountOrArgChange: true,
  keepUnusedDataFor: 10,
  endpoints: () => ({}),
});

type Read<Arg, Result> = (session: Session, arg: Arg) => Promise<Result>;

export const fromServer = <Arg, Result>(read: Read<Arg, Result>) => ({
  async queryFn(
    arg: Arg,
    { extra }: { extra: unknown },
  ): Promise<{ data: Result } | { error: Failure }> {
    try {
      return { data: await read((extra as Auth).session(), arg) };
    } catch (error) {
      return { error: toFailure(error) };
    }
  },
});

export const fromPhone = <Arg, Result>(read: Read<Arg, Result>) => ({
  ...fromServer(read),
  providesTags: ['Records' as const],
});

/** For `build.infiniteQuery`: `read` gives one page, counting from 0. */
export const pagedFromPhone = <Arg, Item>(
  read: (session: Session, arg: Arg, page: number) => Promise<Item[]>,
) => ({
  ...fromPhone((session, { queryArg, pageParam }: { queryArg: Arg; pageParam: number }) =>
    read(session, queryArg, pageParam),
  ),
  infiniteQueryOptions: {
    initialPageParam: 0,
    getNextPageParam: (page: Item[], _pages: unknown, last: number) =>
      page.length < PAGE_SIZE ? undefined : last + 1,
  },
});

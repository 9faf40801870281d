import type { User } from '@runut/domain/account/account';
import type { Permission } from '@runut/domain/account/permissions';
import type { ProblemCode } from '@runut/domain/problem/catalogue';
import type { Request } from 'express';
import type { z } from 'zod';
import type { Idempotency } from '../audit/queries';
import type { Context } from '../context';
import type { Written } from '../records/write';
import type { Upload } from './body';

type Access = Permission | 'signedIn' | 'public';

/** One request, signed in and validated. */
export interface Call<Body = unknown, Query = unknown, Caller = User> extends Context {
  user: Caller;
  /** The path's `:id`; empty where it has none. */
  id: string;
  body: Body;
  query: Query;
  idempotency?: Idempotency;
  request: Request;
}

export interface Reply {
  status: number;
  /** Sent as JSON, unless it is a buffer. */
  body?: object;
  headers?: Record<string, string>;
}

/** An API call. The same description mounts it, validates it and documents it. */
export interface Route<Body = unknown, Query = unknown, Who extends Access = Access> {
  method: 'get' | 'post' | 'patch' | 'delete';
  path: string;
  summary: string;
  access: Who;
  body?: z.ZodType<Body>;
  query?: z.ZodType<Query>;
  /** The JSON that it answers with, or the media types of a file. Without one it answers 204. */
  reply?: z.ZodType | string[];
  /** It answers 201 the first time, and 200 on a repeat. */
  creates?: true;
  /** Refusals beyond those that any call of its kind can meet. */
  refusals?: ProblemCode[];
  /** Set where the body is multipart, with this file beside its fields. */
  upload?: Upload;
  /** The reply can be large enough to be worth compressing. */
  bulky?: true;
  handle(call: Call<Body, Query, Who extends 'public' ? undefined : User>): Promise<Reply>;
}

export const route = <Body, Query, Who extends Access>(definition: Route<Body, Query, Who>) =>
  definition as Route;

export const ok = (body: object): Reply => ({ status: 200, body });

export const NO_CONTENT: Reply = { status: 204 };

export const saved = ({ record, created }: Written<object>): Reply => ({
  status: created ? 201 : 200,
  body: record,
});

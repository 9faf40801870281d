import type { User } from '@runut/domain/account/account';
import { Problem } from '@runut/domain/problem/problem';
import type { Request, Response } from 'express';
import type { Context } from '../context';
import type { PageQuery } from '../records/cursor';
import type { ConsoleLanguage } from './language';

type Access = 'public' | 'sysadmin';

/** The filled-in fields of a form or a query. */
export type Fields = Partial<Record<string, string>>;

export interface Session {
  user: User;
  token: string;
}

/** One request for a page. */
export interface Visit<Who = Session> extends Context {
  session: Who;
  language: ConsoleLanguage;
  /** The path's `:id`; empty where it has none. */
  id: string;
  query: Fields;
  form: Fields;
  request: Request;
  response: Response;
}

export interface View {
  /** A template in views/console/. */
  view: string;
  data?: object;
  status?: number;
  /** Shown above the page, and under each field that it names. */
  problem?: Problem;
}

export type Answer = View | { redirect: string } | { file: Buffer; name: string };

export interface ConsolePage<Who extends Access = Access> {
  method: 'get' | 'post';
  path: string;
  access: Who;
  /** The form carries a file. */
  upload?: true;
  /** Open to a sysadmin who has yet to replace a temporary password. */
  beforeOwnPassword?: true;
  handle(
    visit: Visit<Who extends 'public' ? Session | undefined : Session>,
  ): Promise<Answer> | Answer;
}

export const page = <Who extends Access>(definition: ConsolePage<Who>) => definition as ConsolePage;

const PAGE_SIZE = 50;

export const pageWanted = ({ cursor }: Fields): PageQuery => ({ cursor, limit: PAGE_SIZE });

/** Acts on a form. A refusal brings the form back, with what was typed and what is wrong. */
export async function submit(
  act: () => Promise<Answer>,
  showForm: () => Promise<View> | View,
): Promise<Answer> {
  try {
    return await act();
  } catch (error) {
    if (!(error instanceof Problem) || error.code === 'not_found') throw error;
    return { ...(await showForm()), problem: error };
  }
}

import { ROLES, type User } from '@runut/domain/account/account';
import { ROLE_NAMES } from '@runut/domain/account/role-names';
import { REGION_CODES, REGIONS } from '@runut/domain/place/regions';
import { Eta } from 'eta';
import type { Response } from 'express';
import { explainCause, type ImportCause } from '../import/causes';
import { serverPath } from '../paths';
import type { Settings } from '../settings';
import { clockOf } from './clock';
import { fieldsOf } from './forms';
import { phraseNumber, type ConsoleLanguage } from './language';
import type { Answer, Fields } from './page';
import { noticeFor, translator } from './words/words';

/** What surrounds every page. */
export interface Frame {
  language: ConsoleLanguage;
  csrf?: string;
  form?: Fields;
  user?: User;
  openRequests?: number;
}

const REGION_NAMES = Object.fromEntries(
  REGION_CODES.map((code) => [code, REGIONS[code].name] as const).sort(([, a], [, b]) =>
    a.localeCompare(b),
  ),
);

/** What templates use to put values into words. */
const vocabulary = ({ language, user }: Frame) => ({
  t: translator(language),
  explain: (cause: ImportCause) => explainCause(cause, language),
  number: (value: number) => phraseNumber(value, language),
  clock: user && clockOf(user.regionCode, language),
  roles: Object.fromEntries(ROLES.map((role) => [role, ROLE_NAMES[role][language]])),
  regions: REGION_NAMES,
});

export function answerer({ publicUrl, agencyName }: Settings) {
  const eta = new Eta({
    views: serverPath('views/console'),
    cache: true,
    functionHeader: 'const { t, base } = it;',
  });
  // Behind a proxy, the public address may have a path of its own.
  const base = new URL(`${publicUrl}/admin`).pathname;

  return (response: Response, frame: Frame, answer: Answer): void => {
    if ('redirect' in answer) {
      response.redirect(303, base + answer.redirect);
    } else if ('file' in answer) {
      response.attachment(answer.name).send(answer.file);
    } else {
      const { view, data, problem, status = problem?.status ?? 200 } = answer;
      const { done, lang: _lang, ...query } = fieldsOf(response.req.query);
      const html = eta.render(view, {
        form: {},
        ...frame,
        ...vocabulary(frame),
        ...data,
        base,
        agencyName,
        problem,
        query,
        notice: noticeFor(done, frame.language),
        section: response.req.path.split('/')[1],
        /** This page's address, with some of its query changed. */
        withQuery: (changes: Fields) =>
          `?${new URLSearchParams(fieldsOf({ ...query, ...changes }) as Record<string, string>).toString()}`,
      });
      response.status(status).send(html);
    }
  };
}

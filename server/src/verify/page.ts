import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { labelValues } from '@runut/domain/label/values';
import { CAPTIONS, PAGE_WORDS, VERDICTS } from '@runut/domain/label/wording';
import { REGIONS, type RegionCode } from '@runut/domain/place/regions';
import { spacedContainerNo } from '@runut/domain/shipment/container';
import { Eta } from 'eta';
import type { Reply } from '../http/route';
import { serverPath } from '../paths';
import type { PublicLabel } from './queries';

type Verdict = keyof typeof VERDICTS;

export interface Outcome {
  verdict: Verdict;
  label?: PublicLabel;
  retryAfterSeconds?: number;
}

const STATUSES: Record<Verdict, number> = {
  passed: 200,
  held: 200,
  blank: 200,
  unknown: 404,
  limited: 429,
  unavailable: 503,
};

const VIEWS = serverPath('views/verify');
const STYLE = readFileSync(`${VIEWS}/page.css`, 'utf8').replace(/\s*\n\s*/g, ' ');
const templates = new Eta({ rmWhitespace: true });
const PAGE = templates.compile(readFileSync(`${VIEWS}/page.eta`, 'utf8'));

const HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
    'img-src data:',
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join(';'),
};

/** `2026-09-16 14:05 UTC+8`: the clock where it happened, in a form that reads the same anywhere. */
function timeIn(region: RegionCode, instant: string): string {
  const { offsetMinutes } = REGIONS[region];
  const clock = new Date(Date.parse(instant) + offsetMinutes * 60_000).toISOString();
  return `${clock.slice(0, 10)} ${clock.slice(11, 16)} UTC+${offsetMinutes / 60}`;
}

const inWords = (label: PublicLabel) => ({
  serial: label.serial,
  values: labelValues(label),
  shipment: { container: spacedContainerNo(label.containerNo), seal: label.sealNo },
  timeline: {
    harvested: label.harvestDate,
    ...(label.submittedAt && { submitted: timeIn(label.regionCode, label.submittedAt) }),
    passed: timeIn(label.regionCode, label.qcAt),
  },
});

export function verifyPage(agencyName: string, typed: string, outcome: Outcome): Reply {
  const { verdict, label, retryAfterSeconds } = outcome;
  const html = templates.render(PAGE, {
    style: STYLE,
    captions: CAPTIONS,
    words: PAGE_WORDS,
    ...VERDICTS[verdict],
    verdict,
    agencyName,
    typed,
    label: label && inWords(label),
  });
  return {
    status: STATUSES[verdict],
    body: Buffer.from(html),
    headers: retryAfterSeconds ? { ...HEADERS, 'Retry-After': `${retryAfterSeconds}` } : HEADERS,
  };
}

import { z } from 'zod';
import type { Role } from '../account/account';
import { may } from '../account/permissions';
import { Problem, type Params } from '../problem/problem';
import type { Page } from '../record';
import { qcDecision } from '../shipment/qc';
import type { ShipmentEvent } from '../shipment/shipment';

/** In the order that an officer reads them: signs of deceit first, then gaps in the record. */
export const FINDING_CODES = [
  'photo_reused',
  'photo_mocked',
  'photo_far_from_orchard',
  'orchard_yield_implausible',
  'lot_overclaimed',
  'lot_estimate_raised',
  'lot_in_failed_shipment',
  'seal_reused',
  'photo_dated_after_upload',
  'photo_far_from_harvest',
  'lot_without_photo',
  'photo_withdrawn',
  'container_check_digit',
  'photo_low_accuracy',
  'orchard_placed_manually',
] as const;

export type FindingCode = (typeof FINDING_CODES)[number];

/** The records to look at. None lies outside the shipment's region. */
export interface Evidence {
  orchardId?: string;
  lotId?: string;
  photoIds?: string[];
  otherLotId?: string;
  otherShipmentId?: string;
}

/** What one rule noticed. */
export interface Observation {
  code: FindingCode;
  params: Params;
  evidence: Evidence;
}

export interface Finding extends Observation {
  /** The same for as long as the code, the numbers and the evidence are. */
  key: string;
}

export interface RecordedFinding extends Finding {
  /** Whether the decision named it as shown to the officer. */
  seen: boolean;
}

export interface RecordedDecision extends Omit<ShipmentEvent, 'reason'> {
  findings: RecordedFinding[];
}

/** The findings that stand now. The list is never cut, so it has no next page. */
export interface ShipmentFindings extends Page<Finding> {
  /** What stood at each decision, oldest first. Empty for a packer. */
  decisions: RecordedDecision[];
}

export const informedDecision = qcDecision.extend({
  /** The keys of the findings that the officer was shown. */
  seenFindings: z.array(z.string().max(40)).max(10_000).optional(),
});

export type InformedDecision = z.output<typeof informedDecision>;

// The rest would tell a packer about other people's records, or how to get past a check.
const ABOUT_OWN_ENTRIES: readonly FindingCode[] = [
  'lot_overclaimed',
  'lot_without_photo',
  'container_check_digit',
];

export const maySeeFinding = (role: Role, code: FindingCode): boolean =>
  may(role, 'inspect') || ABOUT_OWN_ENTRIES.includes(code);

/**
 * What a decision is stored with. A pass that names what it saw is refused if it missed a finding.
 * One that names nothing goes through, and its record says that the findings were not seen.
 */
export function findingsOnRecord(
  standing: readonly Finding[],
  { qcStatus, seenFindings }: InformedDecision,
): RecordedFinding[] {
  const seenKeys = new Set(seenFindings);
  const recorded = standing.map((finding) => ({ ...finding, seen: seenKeys.has(finding.key) }));
  if (qcStatus === 'passed' && seenFindings && recorded.some(({ seen }) => !seen)) {
    throw new Problem('findings_changed');
  }
  return recorded;
}

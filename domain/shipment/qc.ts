import { z } from 'zod';
import { paragraph } from '../input/text';
import { Problem } from '../problem/problem';
import { seenVersion } from '../record';

export const QC_STATUSES = ['draft', 'submitted', 'passed', 'failed', 'returned'] as const;
export type QcStatus = (typeof QC_STATUSES)[number];

const VERDICTS = ['passed', 'failed', 'returned'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const isVerdict = (status: QcStatus): status is Verdict =>
  VERDICTS.some((verdict) => verdict === status);

/** A shipment in one of these can be edited and submitted. */
export const EDITABLE_STATUSES: readonly QcStatus[] = ['draft', 'returned'];

/** A shipment in one of these takes weight from its lots. */
export const CLAIMING_STATUSES: readonly QcStatus[] = ['submitted', 'passed'];

/** A shipment in one of these has been before an officer, so its lots' photos are evidence. */
export const EVIDENCE_STATUSES: readonly QcStatus[] = QC_STATUSES.filter(
  (status) => status !== 'draft',
);

export const isEditable = (status: QcStatus): boolean => EDITABLE_STATUSES.includes(status);

export const submission = z.object({ version: seenVersion });

export const qcDecision = z.object({
  qcStatus: z.enum(QC_STATUSES),
  qcReason: paragraph(1000).nullish(),
  version: seenVersion,
});

export type QcDecision = z.output<typeof qcDecision>;

export function assertEditable(status: QcStatus): void {
  if (!isEditable(status)) throw new Problem('shipment_locked');
}

export function assertSubmittable(status: QcStatus): void {
  if (!isEditable(status)) throw new Problem('qc_transition');
}

export function assertDecidable(status: QcStatus, { qcStatus, qcReason }: QcDecision): void {
  if (status !== 'submitted' || !isVerdict(qcStatus)) throw new Problem('qc_transition');
  if (qcStatus === 'failed' && !qcReason) throw Problem.at('qcReason', 'reason_required');
}

/** A shipment waits for every announced photo of its lots. */
export function missingPhotos(lotsAwaitingPhotos: readonly { lotCode: string }[]) {
  if (lotsAwaitingPhotos.length === 0) return undefined;
  const named = lotsAwaitingPhotos.slice(0, 3).map(({ lotCode }) => lotCode);
  const more = lotsAwaitingPhotos.length - named.length;
  const lotCodes = named.join(', ') + (more > 0 ? ` (+${more})` : '');
  return new Problem('photos_missing', { params: { lotCodes } });
}

export function assertPhotosArrived(lotsAwaitingPhotos: readonly { lotCode: string }[]): void {
  const problem = missingPhotos(lotsAwaitingPhotos);
  if (problem) throw problem;
}

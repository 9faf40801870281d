import {
  FINDING_CODES,
  type Finding,
  type RecordedDecision,
  type ShipmentFindings,
} from '@runut/domain/evidence/finding';
import { QC_STATUSES } from '@runut/domain/shipment/qc';
import { z } from 'zod';
import { pageOf, shapeOf } from '../openapi/shape';

const id = z.guid();

const finding = shapeOf<Finding>()({
  key: z.string().describe('A decision names it in `seenFindings`. It changes with the numbers.'),
  code: z.enum(FINDING_CODES),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  evidence: z
    .object({
      orchardId: id,
      lotId: id,
      photoIds: z.array(id),
      otherLotId: id,
      otherShipmentId: id,
    })
    .partial(),
}).meta({ id: 'Finding' });

const decision = shapeOf<RecordedDecision>()({
  status: z.enum(QC_STATUSES).exclude(['draft']),
  at: z.iso.datetime(),
  actorName: z.string(),
  findings: z.array(finding.extend({ seen: z.boolean() })),
});

export const findingsReply = shapeOf<ShipmentFindings>()({
  ...pageOf(finding).shape,
  decisions: z.array(decision).describe('What stood at each decision. Empty for a packer.'),
});

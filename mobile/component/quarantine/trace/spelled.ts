import type { TraceMatch } from '@runut/domain/evidence/trace';
import { spacedContainerNo } from '@runut/domain/shipment/container';

/** A match's words, with its container number as painted on the door. */
export const spelled = ({ kind, name, detail }: TraceMatch) => ({
  name: kind === 'shipment' ? spacedContainerNo(name) : name,
  detail: kind === 'label' ? spacedContainerNo(detail) : detail,
});

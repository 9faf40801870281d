import type { TraceMatch } from '@runut/domain/evidence/trace';
import { unbrokenContainerNo } from '@runut/domain/shipment/container';

/** A match's words, with its container number as painted on the door. */
export const spelled = ({ kind, name, detail }: TraceMatch) => ({
  name: kind === 'shipment' ? unbrokenContainerNo(name) : name,
  detail: kind === 'label' ? unbrokenContainerNo(detail) : detail,
});

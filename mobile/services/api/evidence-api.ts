import type { Hold, HoldCreate } from '@runut/domain/evidence/hold';
import type { Http } from './http';

export interface EvidenceApi {
  placeHold(hold: HoldCreate): Promise<Hold>;
}

export const evidenceCalls = (http: Http): EvidenceApi => ({
  placeHold: (data) => http({ method: 'POST', url: '/holds', data }),
});

import type { DocumentKind } from '@runut/domain/evidence/documents';
import type { ShipmentFindings } from '@runut/domain/evidence/finding';
import type { Hold, HoldCreate, HoldReach, HoldTarget } from '@runut/domain/evidence/hold';
import type { Trace, TraceMatches, TraceStart } from '@runut/domain/evidence/trace';
import type { Http } from './http';

export interface EvidenceApi {
  findings(shipmentId: string): Promise<ShipmentFindings>;
  holdReach(target: HoldTarget): Promise<HoldReach>;
  placeHold(hold: HoldCreate): Promise<Hold>;
  liftHold(id: string): Promise<Hold>;
  searchTrace(text: string): Promise<TraceMatches>;
  trace(start: TraceStart): Promise<Trace>;
  /** Only a recall list can start from something other than a shipment. */
  downloadDocument(kind: DocumentKind, start: TraceStart): Promise<Uint8Array>;
}

export const evidenceCalls = (http: Http): EvidenceApi => ({
  findings: (id) => http({ url: `/shipments/${id}/findings` }),
  holdReach: (params) => http({ url: '/holds/reach', params }),
  placeHold: (data) => http({ method: 'POST', url: '/holds', data }),
  liftHold: (id) => http({ method: 'POST', url: `/holds/${id}/lift` }),
  searchTrace: (q) => http({ url: '/trace/search', params: { q } }),
  trace: ({ kind, id }) => http({ url: '/trace', params: { kind, id } }),
  async downloadDocument(document, { kind, id }) {
    const request =
      document === 'recall-list'
        ? { url: '/recall-list', params: { kind, id } }
        : { url: `/shipments/${id}/${document}` };
    return new Uint8Array(await http<ArrayBuffer>({ ...request, responseType: 'arraybuffer' }));
  },
});

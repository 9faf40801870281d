import type { ExpectedPhoto } from '@runut/domain/photo/photo';
import type { Shipment } from '@runut/domain/shipment/shipment';
import type { Step } from '../database/outbox';

/** What a shipment starts with, besides its form's fields. */
export const AS_DRAFT = {
  shortId: '',
  qcStatus: 'draft',
  qcReason: null,
  qcOfficerId: null,
  qcAt: null,
  history: [],
  labelRuns: [],
} satisfies Partial<Shipment>;

/** Tells the server of a photo, ahead of its bytes. */
export const announceStep = (id: string, lotId: string, lotCode: string): Step => ({
  kind: 'photos',
  action: 'create',
  recordId: id,
  title: lotCode,
  body: { id, lotId },
  needs: [lotId],
  effect: {
    id,
    lotId,
    uploadState: 'queued',
    createdAt: new Date().toISOString(),
    deletedAt: null,
  } satisfies ExpectedPhoto,
});

import type { HoldTarget } from '@runut/domain/evidence/hold';
import type { TraceStart } from '@runut/domain/evidence/trace';
import type { QcStatus } from '@runut/domain/shipment/qc';

/** What each screen is opened with. A screen receives these as its props. */
export interface Params {
  Home: undefined;
  Profile: undefined;
  Privacy: undefined;
  DeleteData: undefined;
  ChangePassword: undefined;
  Queue: undefined;
  Clash: { seq: number };
  Orchards: undefined;
  Orchard: { id: string };
  OrchardForm: { id?: string };
  Lots: { orchardId?: string; period?: 'thisMonth' };
  Lot: { id: string };
  LotForm: { id?: string; orchardId?: string };
  PhotoCapture: { lotId: string };
  PhotoViewer: { lotId: string; photoId: string };
  Deliveries: { qcStatus?: QcStatus };
  Houses: undefined;
  House: { id: string };
  HouseForm: { id?: string };
  Shipments: { qcStatus?: QcStatus };
  Shipment: { id: string };
  ShipmentLots: { id: string };
  ShipmentForm: { id?: string };
  Labels: { shipmentId: string };
  Scan: undefined;
  Verification: { url: string };
  /** From a record, or from typed or scanned text. */
  Trace: { start?: TraceStart; text?: string };
  Holds: undefined;
  HoldForm: HoldTarget;
}

export type ScreenName = keyof Params;

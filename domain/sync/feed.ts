import type { User } from '../account/account';
import type { Hold } from '../evidence/hold';
import type { Lot } from '../lot/lot';
import type { Orchard } from '../orchard/orchard';
import type { PackingHouse } from '../packing-house/packing-house';
import type { Photo } from '../photo/photo';
import type { Delivery, Shipment } from '../shipment/shipment';

export interface FeedRecords {
  orchards: Orchard;
  packingHouses: PackingHouse;
  holds: Hold;
  shipments: Shipment;
  deliveries: Delivery;
  lots: Lot;
  photos: Photo;
}

export type FeedKind = keyof FeedRecords;

/** One page of `GET /sync`. A record may come more than once, and before the one that it belongs to. */
export interface FeedPage {
  /**
   * Set when the cursor no longer applies, in which case this page starts a full pull.
   * `access`: the user's role or region changed. `restored`: the server runs on a restored backup.
   */
  reset: 'access' | 'restored' | null;
  changed: { [Kind in FeedKind]?: FeedRecords[Kind][] };
  deleted: Partial<Record<FeedKind, string[]>>;
  /** How many records the whole pull holds, on the first of several pages. */
  total: number | null;
  hasMore: boolean;
  /** Where to go on from: at once while `hasMore`, otherwise at the next sync. */
  nextCursor: string;
  user: User;
}

/** On every reply. It also tells a phone that the server answered, and not a Wi-Fi login page. */
export const REQUEST_ID_HEADER = 'runut-request-id';

import type { Lot } from '../lot/lot';
import type { Orchard } from '../orchard/orchard';
import type { StoredPhoto } from '../photo/photo';
import type { Place, Point } from '../place/location';
import type { Shipment } from '../shipment/shipment';

type NamedShipment = Pick<Shipment, 'id' | 'containerNo'>;

export interface OrchardFacts extends Place, Pick<Orchard, 'id' | 'name' | 'commodity' | 'areaHa'> {
  /** Its lots of the last twelve months, each at its estimate or its claims, whichever is more. */
  yearKg: number;
}

export interface LotFacts extends Pick<
  Lot,
  'id' | 'orchardId' | 'lotCode' | 'harvestDate' | 'regionCode' | 'estWeightKg' | 'claimedKg'
> {
  /** What the shipment under review takes from it. */
  netWeightKg: number;
  estAtFirstClaimKg: number | null;
  withdrawnPhotoIds: string[];
  /** The latest other shipment that held this lot and failed. */
  failedIn: NamedShipment | null;
}

export interface PhotoFacts
  extends
    Point,
    Pick<StoredPhoto, 'id' | 'lotId' | 'takenAt' | 'uploadedAt' | 'accuracyM' | 'mocked'> {
  /** Another lot, in any region, has the same image. */
  isReused: boolean;
  /** Such a lot in this region. */
  alsoIn: Pick<Lot, 'id' | 'lotCode'> | null;
}

export interface SealFacts {
  /** Another shipment, in any region, went to QC with the same seal number. */
  isReused: boolean;
  /** Such a shipment in this region. */
  alsoOn: NamedShipment | null;
}

/** All that the rules need to know beyond the shipment itself. */
export interface Facts {
  orchards: OrchardFacts[];
  lots: LotFacts[];
  photos: PhotoFacts[];
  seal: SealFacts;
}

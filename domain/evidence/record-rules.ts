import { sumKg, toGrams } from '../input/weight';
import { unclaimedKg } from '../lot/lot';
import { expectedCheckDigit, hasValidCheckDigit } from '../shipment/container';
import { isEditable, type QcStatus } from '../shipment/qc';
import type { Shipment } from '../shipment/shipment';
import type { LotFacts, OrchardFacts, SealFacts } from './facts';
import type { Observation } from './finding';
import { YIELD_CEILING_T_PER_HA } from './thresholds';

export function* checkWeight(lot: LotFacts, qcStatus: QcStatus): Generator<Observation> {
  const { lotCode, estWeightKg, estAtFirstClaimKg } = lot;
  const evidence = { lotId: lot.id };

  // A shipment that is still to be submitted is judged as if it had been.
  const claimedKg = sumKg([lot.claimedKg, isEditable(qcStatus) ? lot.netWeightKg : 0]);
  const excessKg = -unclaimedKg({ estWeightKg, claimedKg });
  if (excessKg > 0) {
    const params = { lotCode, estWeightKg, claimedKg, excessKg };
    yield { code: 'lot_overclaimed', params, evidence };
  }
  if (estAtFirstClaimKg !== null && estWeightKg > estAtFirstClaimKg) {
    const params = { lotCode, fromKg: estAtFirstClaimKg, toKg: estWeightKg };
    yield { code: 'lot_estimate_raised', params, evidence };
  }
}

export function* checkLot(lot: LotFacts, photoCount: number): Generator<Observation> {
  const { id: lotId, lotCode, withdrawnPhotoIds, failedIn } = lot;
  if (photoCount === 0) {
    yield { code: 'lot_without_photo', params: { lotCode }, evidence: { lotId } };
  }
  if (withdrawnPhotoIds.length > 0) {
    yield {
      code: 'photo_withdrawn',
      params: { lotCode, count: withdrawnPhotoIds.length },
      evidence: { lotId, photoIds: withdrawnPhotoIds },
    };
  }
  if (failedIn) {
    yield {
      code: 'lot_in_failed_shipment',
      params: { lotCode, otherContainerNo: failedIn.containerNo },
      evidence: { lotId, otherShipmentId: failedIn.id },
    };
  }
}

export function* checkOrchard(orchard: OrchardFacts): Generator<Observation> {
  const { name: orchardName, areaHa, yearKg } = orchard;
  const evidence = { orchardId: orchard.id };
  if (orchard.locationSource === 'manual') {
    yield { code: 'orchard_placed_manually', params: { orchardName }, evidence };
  }
  const ceiling = YIELD_CEILING_T_PER_HA[orchard.commodity];
  if (ceiling !== undefined && toGrams(yearKg) > toGrams(ceiling * 1000 * areaHa)) {
    // Rounded up, so that a yield just over the ceiling never reads as equal to it.
    const tonnesPerHa = Math.ceil(yearKg / Math.round(areaHa * 100)) / 10;
    const params = { orchardName, yearKg, areaHa, tonnesPerHa, ceiling };
    yield { code: 'orchard_yield_implausible', params, evidence };
  }
}

export function* checkContainer(
  { containerNo, sealNo }: Pick<Shipment, 'containerNo' | 'sealNo'>,
  { isReused, alsoOn }: SealFacts,
): Generator<Observation> {
  if (!hasValidCheckDigit(containerNo)) {
    const params = { containerNo, expectedDigit: expectedCheckDigit(containerNo) };
    yield { code: 'container_check_digit', params, evidence: {} };
  }
  if (isReused) {
    yield {
      code: 'seal_reused',
      params: { sealNo, ...(alsoOn && { otherContainerNo: alsoOn.containerNo }) },
      evidence: alsoOn ? { otherShipmentId: alsoOn.id } : {},
    };
  }
}

import { writePoint } from '@runut/domain/input/coordinates';
import type { Lot } from '@runut/domain/lot/lot';
import type { Orchard } from '@runut/domain/orchard/orchard';
import { spacedContainerNo } from '@runut/domain/shipment/container';
import type { Shipment, ShipmentLot } from '@runut/domain/shipment/shipment';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import type { Fields } from '../../../services/database/outbox';
import { useLoadWords } from '../../packing/shipments/useLoadWords';
import { usePlaceWords } from '../location/usePlaceWords';

const MAX_LOT_LINES = 12;

/** Gives a function that writes one side's value of a field, so that it can be told from the other's. */
export function useValueWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const load = useLoadWords();
  const { accuracy } = usePlaceWords();
  const lineOf = (lot: ShipmentLot) => `${lot.lotCode}: ${load([lot])}`;

  /** A container can hold 500 lots, so only those that differ are listed. */
  function lotsUnlike(lots: ShipmentLot[], others: ShipmentLot[]): string {
    const shared = new Set(others.map(lineOf));
    const lines = lots.map(lineOf).filter((line) => !shared.has(line));
    if (lines.length > MAX_LOT_LINES) lines.splice(MAX_LOT_LINES, Infinity, '…');
    return [`${t('shipment.lots', { count: lots.length })} · ${load(lots)}`, ...lines].join('\n');
  }

  return (field: string, values: Fields, others: Fields): string => {
    // Only a field that the record has is ever asked for.
    const record = values as unknown as Orchard & Lot & Shipment;
    switch (field) {
      case 'lat':
        return `${writePoint(record)}\n${
          record.locationSource === 'manual' || record.accuracyM === null
            ? t('place.byHand')
            : accuracy(record.accuracyM)
        }`;
      case 'commodity':
        return format.produce(record);
      case 'areaHa':
        return `${format.number(record.areaHa)} ${t('orchards.hectares')}`;
      case 'estWeightKg':
        return format.kg(record.estWeightKg);
      case 'harvestDate':
      case 'plannedShipDate':
        return format.date(record[field]);
      case 'packingHouseId':
        return record.packingHouseName;
      case 'buyerCountry':
        return format.country(record.buyerCountry);
      case 'containerNo':
        return spacedContainerNo(record.containerNo);
      case 'lots':
        return lotsUnlike(record.lots, others.lots as ShipmentLot[]);
      default:
        return String(values[field]) || t('clash.blank');
    }
  };
}

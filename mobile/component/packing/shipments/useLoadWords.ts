import { totalBoxes, totalNetKg, type Load } from '@runut/domain/shipment/shipment';
import { useFormat } from '../../../i18n/useFormat';

/** Writes what some loads come to, as in "40 boxes · 320 kg". */
export function useLoadWords() {
  const format = useFormat();
  return (loads: readonly Omit<Load, 'lotId'>[]) =>
    `${format.boxes(totalBoxes(loads))} · ${format.kg(totalNetKg(loads))}`;
}

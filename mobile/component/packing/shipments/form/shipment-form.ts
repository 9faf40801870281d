import { localDay } from '@runut/domain/input/calendar';
import { CHINA } from '@runut/domain/place/countries';
import type { TypedShipment } from '@runut/domain/shipment/loading';
import type { Shipment, ShipmentFields } from '@runut/domain/shipment/shipment';
import type { Control, UseFormReturn } from 'react-hook-form';

export type ShipmentControl = Control<TypedShipment, unknown, ShipmentFields>;
export type ShipmentFormState = UseFormReturn<TypedShipment, unknown, ShipmentFields>;

/** An only house is chosen at once. Among several, a guess could put the wrong one on the labels. */
export const blankShipment = ([house, ...others]: readonly { id: string }[]): TypedShipment => ({
  packingHouseId: house && others.length === 0 ? house.id : '',
  buyerName: '',
  buyerCountry: CHINA,
  destPort: '',
  containerNo: '',
  sealNo: '',
  plannedShipDate: localDay(new Date()),
  lots: [],
});

export const asTyped = (shipment: Shipment, write: (value: number) => string): TypedShipment => ({
  packingHouseId: shipment.packingHouseId,
  buyerName: shipment.buyerName,
  buyerCountry: shipment.buyerCountry,
  destPort: shipment.destPort,
  containerNo: shipment.containerNo,
  sealNo: shipment.sealNo,
  plannedShipDate: shipment.plannedShipDate,
  lots: shipment.lots.map(({ lotId, boxes, netWeightKg }) => ({
    lotId,
    boxes: write(boxes),
    netWeightKg: write(netWeightKg),
  })),
});

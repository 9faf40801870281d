import { z } from 'zod';
import { recordId, type Page } from '../record';
import { boxCount, type LabelRun } from '../shipment/shipment';

/** A run of boxes of one lot, numbered across the whole shipment. */
export interface BoxRange {
  lotId: string;
  boxFrom: number;
  boxTo: number;
  netWeightKg: number;
}

export interface IssuedRange extends BoxRange {
  /** The `nnnn` of the serial. */
  number: number;
  serial: string;
  verifyUrl: string;
}

export interface Label extends IssuedRange {
  id: string;
  shipmentId: string;
  runId: string;
  createdAt: string;
}

/** The reply to issuing labels: the run, and the first page of its labels. */
export interface IssuedLabels extends Page<Label> {
  run: LabelRun;
}

export const labelRequest = z.object({ shipmentId: recordId, boxesPerLabel: boxCount.nullish() });

export type LabelRequest = z.output<typeof labelRequest>;

export const labelSerial = (lotCode: string, shipmentShortId: string, number: number): string =>
  `${lotCode}-${shipmentShortId}-${String(number).padStart(4, '0')}`;

export const verifyUrl = (baseUrl: string, serial: string): string => `${baseUrl}?s=${serial}`;

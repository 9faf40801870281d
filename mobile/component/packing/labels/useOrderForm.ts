import { check, validate } from '@runut/domain/problem/validate';
import type { Shipment } from '@runut/domain/shipment/shipment';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSavingForm } from '../../ui/form/useSavingForm';
import { firstChoices, orderSchema } from './order-form';

/** The form of the labels screen, and the order to preview: the first one, while a number is unusable. */
export function useOrderForm(shipment: Shipment) {
  const schema = useMemo(() => orderSchema(shipment), [shipment]);
  const initial = firstChoices(shipment);
  // Nothing is saved: each of the two buttons submits in its own way.
  const { control, handleSubmit } = useSavingForm({
    schema,
    initial,
    save: () => undefined,
  });
  const order = check(schema, useWatch({ control })).value ?? validate(schema, initial);
  return { control, handleSubmit, order };
}

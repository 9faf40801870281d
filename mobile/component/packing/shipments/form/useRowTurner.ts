import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import type { ShipmentFormState } from './shipment-form';

export type RowTurner = ReturnType<typeof useRowTurner>;

/** Which lot's page the form shows. A refused save turns to the first bad row. */
export function useRowTurner({ control, getValues, getFieldState, setFocus }: ShipmentFormState) {
  const [row, setRow] = useState({ index: 0, takesFocus: false });

  const { submitCount } = useFormState({ control });
  const [answeredCount, setAnsweredCount] = useState(0);
  if (submitCount !== answeredCount) {
    setAnsweredCount(submitCount);
    const bad = getValues('lots').findIndex((_, index) => getFieldState(`lots.${index}`).invalid);
    if (bad >= 0) setRow({ index: bad, takesFocus: getFieldState(`lots.${bad}.lotId`).invalid });
  }

  // Focus also scrolls the row into view.
  useEffect(() => {
    if (row.takesFocus) setFocus(`lots.${row.index}.boxes`);
  }, [row, setFocus]);

  return {
    index: row.index,
    show: (index: number) => setRow({ index, takesFocus: false }),
    focus: (index: number) => setRow({ index, takesFocus: true }),
  };
}

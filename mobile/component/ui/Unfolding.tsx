import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

const STEP = 25;

interface Props<Item> {
  items: readonly Item[];
  /** How many show at first. */
  first: number;
  children(item: Item): ReactNode;
}

/** A list inside a scrolling screen: its first items, and a button for more. */
export function Unfolding<Item>({ items, first, children }: Props<Item>) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(first);
  // The button would take the room of the one item that it hid.
  const shown = items.length === wanted + 1 ? items : items.slice(0, wanted);
  const left = items.length - shown.length;
  return (
    <>
      {shown.map((item) => children(item))}
      {left > 0 && (
        <Button
          kind="plain"
          icon="chevron-down"
          label={t('unfolding.more', { left })}
          onPress={() => setWanted(wanted + STEP)}
        />
      )}
    </>
  );
}

import { sumKg } from '@runut/domain/input/weight';
import type { Lot } from '@runut/domain/lot/lot';
import { availableKg } from '@runut/domain/shipment/loading';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../i18n/useFormat';
import { Button } from '../../../ui/Button';
import { Fact } from '../../../ui/Fact';
import { IconButton } from '../../../ui/IconButton';
import { Overlay } from '../../../ui/Overlay';
import { Footer, Screen } from '../../../ui/Screen';
import { LotChoices } from './LotChoices';

interface Props {
  initial: readonly Lot[];
  /** With the lots in the order that they were chosen. Going back keeps them too. */
  onDone(lotIds: string[]): void;
}

export function LotPicker({ initial, onDone }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [atFirst] = useState(() => new Map(initial.map((lot) => [lot.id, lot])));
  const [chosen, setChosen] = useState(atFirst);
  const done = () => onDone([...chosen.keys()]);

  const change = useCallback((lots: Lot[], isChosen: boolean) => {
    setChosen((before) => {
      const after = new Map(before);
      for (const lot of lots) {
        if (isChosen) after.set(lot.id, lot);
        else after.delete(lot.id);
      }
      return after;
    });
  }, []);

  const undo = chosen !== atFirst && (
    <IconButton icon="undo" label={t('loading.undo')} onPress={() => setChosen(atFirst)} />
  );

  return (
    <Overlay label={t('loading.choose')} onClose={done}>
      <Screen title={t('loading.choose')} action={undo}>
        <LotChoices chosen={chosen} onChange={change} />
        <Footer>
          <Fact label={t('loading.chosen', { lots: t('shipment.lots', { count: chosen.size }) })}>
            {t('loading.left', { weight: format.kg(sumKg([...chosen.values()].map(availableKg))) })}
          </Fact>
          <Button label={t('common.done')} onPress={done} />
        </Footer>
      </Screen>
    </Overlay>
  );
}

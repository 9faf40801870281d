import { excessKg, loadSoFar } from '@runut/domain/shipment/loading';
import { lotIdsOf, type Load } from '@runut/domain/shipment/shipment';
import { useRef, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotsByIdQuery } from '../../../../store/shipments';
import { HOLD_ICON } from '../../../quarantine/holds/targets';
import { useIsLotHeld } from '../../../quarantine/holds/useStandingHolds';
import { Badge } from '../../../ui/Badge';
import { Fact } from '../../../ui/Fact';
import { causeOf } from '../../../ui/form/useSavingForm';
import { Text } from '../../../ui/Text';
import { useLoadWords } from '../useLoadWords';
import type { ShipmentControl } from './shipment-form';

// The save button and its margins, which the keyboard may cover.
const HEIGHT_BELOW = 70;

interface Props {
  control: ShipmentControl;
  onGoTo(index: number): void;
}

/** A count of rows that need a look. Each tap goes to the next of them. */
function RowsLink({
  rows,
  onGoTo,
  children,
}: Pick<Props, 'onGoTo'> & { rows: number[]; children: ReactNode }) {
  const last = useRef(-1);
  const [first] = rows;
  if (first === undefined) return null;
  const goOn = () => {
    last.current = rows.find((index) => index > last.current) ?? first;
    onGoTo(last.current);
  };
  return (
    <Pressable
      role="button"
      hitSlop={12}
      onPress={goOn}
      className="mt-1 max-w-full active:opacity-60"
    >
      {children}
    </Pressable>
  );
}

/** What the container comes to so far. It rides on the keyboard, to stay in view during typing. */
export function Totals({ control, onGoTo }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const loadWords = useLoadWords();
  const { bottom } = useSafeAreaInsets();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const loads = useWatch({ control, name: 'lots' }).map(loadSoFar);
  const { data: lots } = useLotsByIdQuery(lotIdsOf({ lots: loads }));
  const { errors } = useFormState({ control, name: 'lots' });
  const cause = causeOf(errors.lots?.root ?? errors.lots);

  const rowsWhere = (test: (load: Load) => unknown) =>
    loads.flatMap((load, index) => (test(load) ? index : []));
  const unfilled = rowsWhere(({ boxes, netWeightKg }) => !boxes || !netWeightKg);
  const isHeld = useIsLotHeld();
  const held = rowsWhere(({ lotId }) => lots?.[lotId] && isHeld(lots[lotId]));
  const over = rowsWhere(({ lotId, netWeightKg }) => {
    const lot = lots?.[lotId];
    return lot && netWeightKg > 0 && excessKg(lot, netWeightKg) > 0;
  });

  return (
    <KeyboardStickyView offset={{ opened: HEIGHT_BELOW + bottom }}>
      <View className="rounded-2xl bg-plum-soft px-4 py-2.5">
        <Fact label={t('loading.total', { lots: t('shipment.lots', { count: loads.length }) })}>
          {loadWords(loads)}
        </Fact>
        {!isTyping && (
          <View className="flex-row flex-wrap gap-x-1.5">
            <RowsLink rows={unfilled} onGoTo={onGoTo}>
              <Badge
                tone="info"
                icon="pencil-outline"
                label={t('loading.unfilled', { total: unfilled.length })}
              />
            </RowsLink>
            <RowsLink rows={held} onGoTo={onGoTo}>
              <Badge
                tone="bad"
                icon={HOLD_ICON}
                label={t('loading.held', { total: held.length })}
              />
            </RowsLink>
            <RowsLink rows={over} onGoTo={onGoTo}>
              <Badge
                tone="warn"
                icon="alert-outline"
                label={t('loading.over', { count: over.length })}
              />
            </RowsLink>
          </View>
        )}
        {cause && (
          <Text role="alert" variant="small" color="bad">
            {cause.code === 'too_few' ? t('loading.needsLot') : format.failure(cause)}
          </Text>
        )}
      </View>
    </KeyboardStickyView>
  );
}

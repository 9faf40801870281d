import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import type { LotFilter } from '../../../services/database/lots';
import { Chips } from '../../ui/Chips';
import { DayPicker } from '../../ui/form/DayPicker';

export interface Period {
  name: 'anyDate' | 'today' | 'thisMonth' | 'oneDay';
  /** For `oneDay`. */
  day?: string;
}

export function datesOf({ name, day }: Period, today: string): Pick<LotFilter, 'from' | 'to'> {
  const month = today.slice(0, 'YYYY-MM'.length);
  if (name === 'thisMonth') return { from: `${month}-01`, to: `${month}-31` };
  return name === 'anyDate' ? {} : { from: day ?? today, to: day ?? today };
}

interface Props {
  period: Period;
  today: string;
  onChange(period: Period): void;
}

export function PeriodChips({ period, today, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isPicking, setPicking] = useState(false);
  const { day = today } = period;
  const options = (['anyDate', 'today', 'thisMonth', 'oneDay'] as const).map((value) => ({
    value,
    label:
      value === 'oneDay' && period.name === value ? format.date(day) : t(`lots.period.${value}`),
  }));

  function choose(name: Period['name']) {
    if (name === 'oneDay') setPicking(true);
    else onChange({ name });
  }

  return (
    <>
      <Chips
        scrolls
        label={t('lots.harvestDate')}
        options={options}
        value={period.name}
        onChange={choose}
      />
      {isPicking && (
        <DayPicker
          label={t('lots.harvestDate')}
          value={day}
          latest={today}
          onChange={(picked) => onChange({ name: 'oneDay', day: picked })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

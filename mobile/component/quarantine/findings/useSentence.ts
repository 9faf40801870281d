import type { Observation } from '@runut/domain/evidence/finding';
import { spacedContainerNo } from '@runut/domain/shipment/container';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';

/** Puts a finding into the user's language. */
export function useSentence() {
  const { t } = useTranslation();
  const format = useFormat();

  // A param's name ends in its unit.
  function write(name: string, value: string | number) {
    if (name === 'count') return value;
    if (typeof value === 'number')
      return name.endsWith('Kg') ? format.kg(value) : format.number(value);
    if (name.endsWith('Date')) return format.date(value);
    return /containerNo$/i.test(name) ? spacedContainerNo(value) : value;
  }

  return ({ code, params, evidence }: Observation): string =>
    t(`finding.${code}`, {
      ...Object.fromEntries(
        Object.entries(params).map(([name, value]) => [name, write(name, value)]),
      ),
      // Only a reuse inside the region can name the other record.
      context: (evidence.otherLotId ?? evidence.otherShipmentId) ? 'named' : undefined,
      defaultValue: t('findings.unknown', { code }),
    });
}

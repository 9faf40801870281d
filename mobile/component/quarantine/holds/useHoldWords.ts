import type { Hold } from '@runut/domain/evidence/hold';
import { unbrokenContainerNo } from '@runut/domain/shipment/container';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';

export function useHoldWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    /** Such as "Lot DUR-ST-20260915-A7K2-004". */
    target: ({ targetKind, targetName }: Pick<Hold, 'targetKind' | 'targetName'>) =>
      t(`holds.target.${targetKind}`, {
        name: targetKind === 'shipment' ? unbrokenContainerNo(targetName) : targetName,
      }),
    byline: (name: string | null, at: string) =>
      `${name || t('holds.erased')} · ${format.dateTime(at)}`,
  };
}

import type { Hold } from '@runut/domain/evidence/hold';
import { spacedContainerNo } from '@runut/domain/shipment/container';
import { useTranslation } from 'react-i18next';

/** Writes what a hold is on, as in "Lot DUR-ST-20260915-A7K2-004". */
export function useTargetWords() {
  const { t } = useTranslation();
  return ({ targetKind, targetName }: Pick<Hold, 'targetKind' | 'targetName'>) =>
    t(`holds.target.${targetKind}`, {
      name: targetKind === 'shipment' ? spacedContainerNo(targetName) : targetName,
    });
}

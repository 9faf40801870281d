import type { Finding, FindingCode } from '@runut/domain/evidence/finding';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useUser } from '../../../app/context';
import { useGo } from '../../../routes/useGo';
import type { IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { evidenceLink } from './evidence-link';
import { PanelRow } from './PanelRow';
import { FindingText } from './FindingText';

// A newer server may know further codes.
const ICONS: Partial<Record<string, IconName>> = {
  photo_reused: 'image-multiple-outline',
  photo_mocked: 'map-marker-off-outline',
  photo_far_from_orchard: 'map-marker-distance',
  orchard_yield_implausible: 'chart-line',
  lot_overclaimed: 'scale-unbalanced',
  lot_estimate_raised: 'trending-up',
  lot_in_failed_shipment: 'close-circle-outline',
  seal_reused: 'lock-alert-outline',
  photo_dated_after_upload: 'clock-alert-outline',
  photo_far_from_harvest: 'calendar-alert',
  lot_without_photo: 'camera-off-outline',
  photo_withdrawn: 'image-off-outline',
  container_check_digit: 'numeric',
  photo_low_accuracy: 'crosshairs-question',
  orchard_placed_manually: 'map-marker-question-outline',
} satisfies Record<FindingCode, IconName>;

/** One finding, which opens its evidence. */
export function FindingRow({ finding }: { finding: Finding }) {
  const { t } = useTranslation();
  const go = useGo();
  const link = evidenceLink(finding, useUser().role);
  const { otherLotId } = finding.evidence;
  return (
    <>
      <PanelRow
        icon={ICONS[finding.code] ?? 'alert-outline'}
        onPress={link && (() => go.to(...link))}
      >
        <FindingText finding={finding} />
      </PanelRow>
      {otherLotId && (
        <Pressable
          role="button"
          onPress={() => go.to('Lot', { id: otherLotId })}
          className="-mt-2.5 min-h-12 justify-center pl-[50px] pr-4 active:opacity-60"
        >
          <Text variant="label" color="plum">
            {t('findings.otherLot')}
          </Text>
        </Pressable>
      )}
    </>
  );
}

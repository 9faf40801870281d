import type { QcStatus } from '@runut/domain/shipment/qc';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SyncState } from '../../services/database/records';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface Look {
  tone: Tone;
  icon: IconName;
}

/** A status is always colour, icon and word together. */
export const Badge = ({ tone, icon, label }: Look & { label: string }) => (
  <View
    className={`max-w-full flex-row items-center gap-1 self-start rounded-xl px-2.5 py-1 ${TONES[tone].ground}`}
  >
    <Icon name={icon} color={TONES[tone].color} size={15} />
    <Text variant="tag" color={TONES[tone].color} className="shrink">
      {label}
    </Text>
  </View>
);

export const QC_LOOKS: Record<QcStatus, Look> = {
  draft: { tone: 'quiet', icon: 'pencil-outline' },
  submitted: { tone: 'info', icon: 'clock-outline' },
  passed: { tone: 'good', icon: 'check-circle-outline' },
  failed: { tone: 'bad', icon: 'close-circle-outline' },
  returned: { tone: 'warn', icon: 'undo' },
};

export function QcBadge({ status }: { status: QcStatus }) {
  const { t } = useTranslation();
  return <Badge {...QC_LOOKS[status]} label={t(`qc.${status}`)} />;
}

const SYNC_LOOKS = {
  local: { tone: 'quiet', icon: 'cloud-off-outline' },
  failed: { tone: 'bad', icon: 'alert-circle-outline' },
} satisfies Record<string, Look>;

/** Nothing for a record that the server has. */
export function SyncBadge({ state }: { state: SyncState }) {
  const { t } = useTranslation();
  return state !== 'synced' && <Badge {...SYNC_LOOKS[state]} label={t(`syncState.${state}`)} />;
}

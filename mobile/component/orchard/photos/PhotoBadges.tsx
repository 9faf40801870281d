import { useTranslation } from 'react-i18next';
import type { LotPhoto } from '../../../services/database/photos';
import { Badge } from '../../ui/Badge';

const LOOKS = {
  queued: { tone: 'quiet', icon: 'clock-outline' },
  uploading: { tone: 'info', icon: 'cloud-upload-outline' },
  done: { tone: 'good', icon: 'cloud-check-outline' },
  failed: { tone: 'bad', icon: 'alert-circle-outline' },
  awaited: { tone: 'warn', icon: 'clock-outline' },
} as const;

export function UploadBadge({ photo }: { photo: LotPhoto }) {
  const { t } = useTranslation();
  const state = photo.stamp ? photo.uploadState : 'awaited';
  return <Badge {...LOOKS[state]} label={t(`photos.state.${state}`)} />;
}

export function NoPhotoBadge() {
  const { t } = useTranslation();
  return <Badge tone="warn" icon="camera-off-outline" label={t('photos.none')} />;
}

import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import type { Failure } from '../../../services/failure';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

interface Props {
  error: Partial<Failure>;
  onRetry(): unknown;
}

export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <EmptyState
      icon={error.code === 'unavailable' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      hint={format.failure(error)}
    >
      <Button kind="outline" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

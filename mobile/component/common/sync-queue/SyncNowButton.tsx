import { useTranslation } from 'react-i18next';
import { useSession } from '../../../app/context';
import { Button } from '../../ui/Button';
import { useAction } from '../../ui/feedback/useAction';

export function SyncNowButton({ kind }: { kind: 'primary' | 'accent' }) {
  const { t } = useTranslation();
  const { run, busy } = useAction(useSession().sync.now);
  return (
    <Button
      kind={kind}
      icon="sync"
      label={t('sync.now')}
      busy={busy}
      onPress={run}
      className="grow"
    />
  );
}

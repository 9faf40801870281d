import { useTranslation } from 'react-i18next';
import { useRuntime, useSession } from '../../../app/context';
import { countUnsent } from '../../../services/sync/queue';
import { useFeedback } from '../../ui/feedback/FeedbackProvider';
import { useAction } from '../../ui/feedback/useAction';

/** Asks first, because signing in again needs a signal that the user may not have. */
export function useSignOut() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { auth } = useRuntime();
  const { db } = useSession();
  return useAction(async () => {
    const { unsent } = await countUnsent(db);
    const kept = unsent > 0 ? t('signOut.unsent', { count: unsent }) : t('signOut.allSent');
    const isSure = await confirm({
      title: t('signOut.title'),
      body: `${kept}\n\n${t('signOut.needsSignal')}`,
      yes: t('profile.signOut'),
    });
    if (isSure) await auth.signOut();
  });
}

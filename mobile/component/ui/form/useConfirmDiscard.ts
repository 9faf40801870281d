import { useTranslation } from 'react-i18next';
import { useFeedback } from '../feedback/FeedbackProvider';

/** Asks before what was typed is thrown away. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  return () =>
    confirm({
      title: t('form.discardTitle'),
      body: t('form.discardBody'),
      yes: t('form.discard'),
      no: t('form.keepEditing'),
      isDestructive: true,
    });
}

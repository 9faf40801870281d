import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useGo } from '../../routes/useGo';
import { EDIT_CLASH } from '../../services/sync/send';
import { useRefusalQuery } from '../../store/records';
import { Notice } from './Notice';

/** Nothing unless the server refused a change to this record that had waited in the queue. */
export function RefusalNotice({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { data: entry } = useRefusalQuery(recordId);
  if (!entry?.failure) return null;

  const { action, failure } = entry;
  return (
    <Notice
      tone="bad"
      title={t(`refusal.${action === 'submit' || action === 'decide' ? action : 'change'}`)}
      text={failure.code === EDIT_CLASH ? t('refusal.clash') : format.failure(failure)}
      action={{ label: t('refusal.open'), onPress: () => go.to('Queue') }}
    />
  );
}

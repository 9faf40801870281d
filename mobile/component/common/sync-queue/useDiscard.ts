import { useTranslation } from 'react-i18next';
import { useSession } from '../../../app/context';
import { discardItem, entriesGoingWith } from '../../../services/records/queue';
import type { QueueItem } from '../../../services/sync/queue';
import { useFeedback } from '../../ui/feedback/FeedbackProvider';
import { useAction } from '../../ui/feedback/useAction';
import { useQueueWords } from './useQueueWords';

/** Asks first, naming whatever goes with the item. */
export function useDiscard(item: QueueItem) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const session = useSession();
  const words = useQueueWords();

  return useAction(async () => {
    const [own, ...others] = await entriesGoingWith(session, item);
    const counts = new Map<string, number>();
    for (const other of others) {
      const line = t('queue.named', { what: words.what(other), title: words.title(other) });
      counts.set(line, (counts.get(line) ?? 0) + 1);
    }
    const lines = [...counts].map(([line, count]) => `• ${line}${count > 1 ? ` (${count}×)` : ''}`);
    const paragraphs = [
      t('queue.named', { what: words.what(item), title: words.title(item) }),
      t(item.action === 'create' ? 'queue.discardNew' : 'queue.discardStep'),
      own?.isInDoubt && !own.failure && own.action !== 'create' && t('queue.mayHaveArrived'),
      lines.length > 0 && [t('queue.goesWith'), ...lines].join('\n'),
    ];
    const isSure = await confirm({
      title: t('queue.discardTitle'),
      body: paragraphs.filter(Boolean).join('\n\n'),
      yes: t('queue.discard'),
      isDestructive: true,
    });
    if (isSure && !(await discardItem(session, item))) toast(t('queue.alreadySent'));
  });
}

import { boxSpan } from '@runut/domain/label/values';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { partCount } from '../../../services/labels/parts';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import type { LabelJob } from './useLabelJob';

/** A job's progress, and between two parts the choice of what comes next. */
export function JobDialog({
  job: { order, done, pause },
  onCancel,
}: {
  job: LabelJob;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const total = order.to - order.from + 1;
  const parts = partCount(order);

  if (!pause) {
    const progress = t('labels.job.progress', {
      done: format.number(done),
      total: format.number(total),
    });
    return (
      <Dialog
        title={t('labels.job.working')}
        onClose={onCancel}
        actions={<Button kind="outline" label={t('common.cancel')} onPress={onCancel} />}
      >
        <ProgressBar label={progress} done={done} total={total} />
        <Text color="muted">{progress}</Text>
      </Dialog>
    );
  }

  const { part, resume } = pause;
  const isLast = part.number === parts;
  return (
    <Dialog
      title={t('labels.job.part', { number: part.number, parts })}
      onClose={onCancel}
      actions={
        <>
          <Button
            label={t(isLast ? 'common.done' : 'labels.job.next')}
            onPress={() => resume('next')}
          />
          <Button kind="outline" label={t('labels.job.again')} onPress={() => resume('again')} />
          {!isLast && <Button kind="plain" label={t('labels.job.stop')} onPress={onCancel} />}
        </>
      }
    >
      <Text color="muted">
        {t(isLast ? 'labels.job.lastBody' : 'labels.job.partBody', { boxes: boxSpan(part) })}
      </Text>
    </Dialog>
  );
}

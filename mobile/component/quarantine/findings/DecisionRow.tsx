import type { RecordedDecision } from '@runut/domain/evidence/finding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { FindingList } from './FindingList';
import { PanelRow } from './PanelRow';

/** The findings that stood when an officer decided. */
export function DecisionRow({
  decision: { status, at, actorName, findings },
}: {
  decision: RecordedDecision;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const count = findings.length;
  const unseen = findings.filter(({ seen }) => !seen).length;
  const title = t(count > 0 ? 'findings.stood' : 'findings.noneStood', {
    count,
    status: t(`qc.${status}`),
  });
  const byline = (
    <Text variant="small" color="muted">
      {format.byline(actorName, at)}
    </Text>
  );
  return (
    <>
      <PanelRow icon="history" onPress={count > 0 ? () => setOpen(true) : undefined}>
        <Text variant="label">{title}</Text>
        {byline}
        {unseen > 0 && (
          <Badge tone="bad" icon="eye-off-outline" label={t('findings.unseenCount', { unseen })} />
        )}
      </PanelRow>
      {isOpen && (
        <Dialog
          title={title}
          onClose={close}
          actions={<Button label={t('common.close')} onPress={close} />}
        >
          {byline}
          <FindingList findings={findings} />
        </Dialog>
      )}
    </>
  );
}

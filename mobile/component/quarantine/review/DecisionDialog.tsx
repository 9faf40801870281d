import { unbrokenContainerNo } from '@runut/domain/shipment/container';
import { qcDecision, type Verdict } from '@runut/domain/shipment/qc';
import type { Shipment } from '@runut/domain/shipment/shipment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import { decideShipment } from '../../../services/records/shipments';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/form/TextField';
import { useConfirmDiscard } from '../../ui/form/useConfirmDiscard';
import { useSavingForm } from '../../ui/form/useSavingForm';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { FindingsToConfirm } from '../findings/FindingsToConfirm';
import type { Findings } from '../findings/useFindings';

interface Props {
  seen: Shipment;
  verdict: Verdict;
  findings: Findings;
  /** The phone now has a later version than the one `seen`. */
  hasChanged: boolean;
  onClose: () => void;
}

export function DecisionDialog({ seen, verdict, findings, hasChanged, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const confirmDiscard = useConfirmDiscard();
  // The list holds still while it is read. A finding that comes meanwhile makes the server refuse.
  const [pinned, setPinned] = useState(findings.data && findings);
  const listed = pinned ?? findings;
  const form = useSavingForm({
    schema: qcDecision,
    initial: { qcStatus: verdict, qcReason: '' },
    async save(decision) {
      setPinned(undefined);
      await decideShipment(session, seen, { ...decision, seenFindings: listed.seenFindings });
      onClose();
    },
  });
  // An accepted decision is itself a new version.
  const isStale = hasChanged && !form.isSaving;

  async function cancel() {
    if (form.isSaving) return;
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog
      title={t(`review.title.${verdict}`, { container: unbrokenContainerNo(seen.containerNo) })}
      onClose={() => void cancel()}
      actions={
        <>
          {isStale && (
            <Notice tone="warn" title={t('review.changed')} text={t('review.changedBody')} />
          )}
          {!isStale && form.failure && <Notice tone="bad" text={format.failure(form.failure)} />}
          <Button
            label={t(`review.confirm.${verdict}`)}
            disabled={isStale}
            busy={form.isSaving}
            onPress={form.submit}
          />
          <Button
            kind="outline"
            label={t('common.cancel')}
            disabled={form.isSaving}
            onPress={() => void cancel()}
          />
        </>
      }
    >
      <Text variant="small" color="muted">
        {t(`review.effect.${verdict}`)}
      </Text>
      {verdict === 'passed' ? (
        <FindingsToConfirm findings={listed} />
      ) : (
        <TextField
          multiline
          control={form.control}
          name="qcReason"
          label={t(`review.reason.${verdict}`)}
        />
      )}
    </Dialog>
  );
}

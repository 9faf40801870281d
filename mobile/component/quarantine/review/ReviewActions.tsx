import { isEditable, type Verdict } from '@runut/domain/shipment/qc';
import type { Shipment } from '@runut/domain/shipment/shipment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Local } from '../../../services/database/records';
import { intendedStatus } from '../../../services/database/shipments';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Footer } from '../../ui/Screen';
import { WhyDisabled } from '../../ui/WhyDisabled';
import { useFindings } from '../findings/useFindings';
import { DecisionDialog } from './DecisionDialog';
import { VerdictButtons } from './VerdictButtons';

interface Props {
  shipment: Local<Shipment>;
  isHeld: boolean;
}

/**
 * An officer's decision, which is always about the shipment as it was when they began to read.
 * If a pull brings another version, they are told, and must take that one up themselves.
 */
export function ReviewActions({ shipment, isHeld }: Props) {
  const { t } = useTranslation();
  const findings = useFindings(shipment);
  const [seen, setSeen] = useState(shipment);
  const [verdict, setVerdict] = useState<Verdict>();
  const hasChanged = shipment.version !== seen.version;
  const awaitsDecision = intendedStatus(shipment) === 'submitted';

  return (
    <>
      {isEditable(shipment.qcStatus) && (
        <Footer>
          <WhyDisabled reason={t('review.notSubmitted')} />
        </Footer>
      )}
      {awaitsDecision && hasChanged && (
        <Footer>
          <Notice tone="warn" title={t('review.changed')} text={t('review.changedBody')} />
          <Button label={t('review.readAgain')} onPress={() => setSeen(shipment)} />
        </Footer>
      )}
      {awaitsDecision && !hasChanged && <VerdictButtons isHeld={isHeld} onChoose={setVerdict} />}
      {verdict && (
        <DecisionDialog
          seen={seen}
          verdict={verdict}
          findings={findings}
          hasChanged={hasChanged}
          onClose={() => setVerdict(undefined)}
        />
      )}
    </>
  );
}

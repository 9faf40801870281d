import { holdableIds } from '@runut/domain/evidence/hold';
import { unprintableIn } from '@runut/domain/label/contents';
import type { Shipment } from '@runut/domain/shipment/shipment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import type { Params } from '../../../routes/params';
import type { Outlet } from '../../../services/labels/job';
import { useShipmentQuery } from '../../../store/records';
import { HoldNotice } from '../../quarantine/holds/HoldNotice';
import { useStandingHolds } from '../../quarantine/holds/useStandingHolds';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/feedback/Loaded';
import { Notice } from '../../ui/Notice';
import { Footer, Screen } from '../../ui/Screen';
import { WhyDisabled } from '../../ui/WhyDisabled';
import { JobDialog } from './JobDialog';
import { OrderFields } from './OrderFields';
import { OrderNotes } from './OrderNotes';
import { Preview } from './Preview';
import { useLabelJob } from './useLabelJob';
import { useOrderForm } from './useOrderForm';

function ShipmentLabels({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { qcStatus } = shipment;
  const heldBy = useMemo(() => holdableIds(shipment), [shipment]);
  const isHeld = useStandingHolds(heldBy).length > 0;
  const character = useMemo(() => unprintableIn(shipment), [shipment]);
  const isBlocked = qcStatus !== 'passed' || isHeld || character !== undefined;
  const { job, failure, start, cancel } = useLabelJob(isBlocked);
  const { control, handleSubmit, order } = useOrderForm(shipment);
  const send = (outlet: Outlet) => void handleSubmit((chosen) => start(chosen, outlet))();

  return (
    <>
      <Body>
        <HoldNotice ids={heldBy} />
        {qcStatus !== 'passed' && (
          <Notice
            tone="warn"
            title={t('labels.draft')}
            text={t(qcStatus === 'failed' ? 'labels.failedBody' : 'labels.draftBody')}
          />
        )}
        {character !== undefined && (
          <Notice
            tone="bad"
            text={format.failure({ code: 'unprintable_character', params: { character } })}
          />
        )}
        <Preview key={[order.boxesPerLabel, order.from, order.to].join()} {...order} />
        <OrderFields control={control} />
        {!isBlocked && <OrderNotes order={order} />}
      </Body>
      <Footer>
        {isHeld && <WhyDisabled reason={t('labels.held')} />}
        {failure && !isBlocked && (
          <Notice
            tone="bad"
            text={
              failure.code === 'unavailable' ? t('labels.needsConnection') : format.failure(failure)
            }
          />
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            kind="outline"
            className="grow"
            icon="file-pdf-box"
            label={t('labels.export')}
            disabled={isBlocked}
            onPress={() => send('export')}
          />
          <Button
            className="grow"
            icon="printer-outline"
            label={t('labels.print')}
            disabled={isBlocked}
            onPress={() => send('print')}
          />
        </View>
      </Footer>
      {job && <JobDialog job={job} onCancel={cancel} />}
    </>
  );
}

export function LabelsScreen({ shipmentId }: Params['Labels']) {
  const { t } = useTranslation();
  return (
    <Screen title={t('labels.title')}>
      <Loaded query={useShipmentQuery(shipmentId)}>
        {(shipment) => <ShipmentLabels shipment={shipment} />}
      </Loaded>
    </Screen>
  );
}

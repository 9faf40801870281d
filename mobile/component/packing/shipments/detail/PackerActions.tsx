import { unbrokenContainerNo } from '@runut/domain/shipment/container';
import { missingPhotos } from '@runut/domain/shipment/qc';
import { lotIdsOf, type Shipment } from '@runut/domain/shipment/shipment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../../../app/context';
import { useFormat } from '../../../../i18n/useFormat';
import { useGo } from '../../../../routes/useGo';
import type { Local } from '../../../../services/database/records';
import { submitShipment } from '../../../../services/records/shipments';
import { useLotsAwaitingPhotosQuery } from '../../../../store/shipments';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/FeedbackProvider';
import { useAction } from '../../../ui/feedback/useAction';
import { Footer } from '../../../ui/Screen';
import { WhyDisabled } from '../../../ui/WhyDisabled';
import { useLoadWords } from '../useLoadWords';

interface Props {
  shipment: Local<Shipment>;
  /** It has not been submitted, or was returned. */
  isOpen: boolean;
  isHeld: boolean;
}

export function PackerActions({ shipment, isOpen, isHeld }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const loadWords = useLoadWords();
  const go = useGo();
  const session = useSession();
  const { confirm } = useFeedback();
  const awaited = useLotsAwaitingPhotosQuery(lotIdsOf(shipment), { skip: !isOpen });
  const obstacle = isHeld ? { code: 'on_hold' } : missingPhotos(awaited.data ?? []);

  const submit = useAction(async () => {
    const isSure = await confirm({
      title: t('shipment.submitTitle', { container: unbrokenContainerNo(shipment.containerNo) }),
      body: t('shipment.submitBody', { load: loadWords(shipment.lots) }),
      yes: t('shipment.submitYes'),
    });
    if (isSure) await submitShipment(session, shipment);
  });

  return (
    <Footer>
      {shipment.qcStatus === 'submitted' && <WhyDisabled reason={t('shipment.locked')} />}
      {isOpen && <WhyDisabled reason={obstacle && format.failure(obstacle)} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind={shipment.qcStatus === 'passed' ? 'primary' : 'outline'}
          icon="qrcode"
          label={t('shipment.labels')}
          className="grow"
          onPress={() => go.to('Labels', { shipmentId: shipment.id })}
        />
        {isOpen && (
          <Button
            label={t('shipment.submit')}
            className="grow-[3]"
            disabled={obstacle !== undefined}
            busy={submit.busy}
            onPress={submit.run}
          />
        )}
      </View>
    </Footer>
  );
}

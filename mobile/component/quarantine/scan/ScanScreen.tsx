import { useFocusEffect } from '@react-navigation/native';
import { verifyUrl } from '@runut/domain/label/label';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnvironment } from '../../../app/context';
import { useGo } from '../../../routes/useGo';
import { DeniedNotice } from '../../common/permission/DeniedNotice';
import { Disclosure } from '../../common/permission/Disclosure';
import { usePermission } from '../../common/permission/usePermission';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Overlay } from '../../ui/Overlay';
import { Footer, Screen } from '../../ui/Screen';
import { useIsInFront } from '../../ui/useIsInFront';
import { createScanGate } from './scan-gate';
import { SerialDialog } from './SerialDialog';
import { Viewfinder } from './Viewfinder';

export function ScanScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const { verifyBaseUrl } = useEnvironment();
  const camera = usePermission('camera');
  const [cover, setCover] = useState<'disclosure' | 'typing'>();
  const isInView = useIsInFront() && !cover;
  const [gate] = useState(() => createScanGate(() => performance.now()));
  useFocusEffect(gate.open);

  const uncover = () => setCover(undefined);
  function verify(serial: string) {
    uncover();
    go.to('Verification', { url: verifyUrl(verifyBaseUrl, serial) });
  }
  function verifyOnce(serial: string) {
    if (gate.admits(serial)) verify(serial);
  }
  function askForCamera() {
    uncover();
    camera.request();
  }

  return (
    <Screen title={t('scan.title')}>
      <Body>
        {camera.state === 'granted' && isInView && <Viewfinder onSerial={verifyOnce} />}
        {camera.state === 'denied' && <DeniedNotice capability="camera" />}
        {camera.state === 'unasked' && (
          <EmptyState icon="qrcode-scan" title={t('scan.intro')} hint={t('scan.introHint')} />
        )}
      </Body>
      <Footer>
        {camera.state === 'unasked' && (
          <Button
            icon="camera-outline"
            label={t('scan.useCamera')}
            onPress={() => setCover('disclosure')}
          />
        )}
        <Button
          kind="outline"
          icon="keyboard-outline"
          label={t('scan.type')}
          onPress={() => setCover('typing')}
        />
      </Footer>
      {cover === 'typing' && <SerialDialog onSerial={verify} onClose={uncover} />}
      {cover === 'disclosure' && (
        <Overlay label={t('permission.camera.title')} onClose={uncover}>
          <Disclosure capability="camera" onContinue={askForCamera} onDecline={uncover} />
        </Overlay>
      )}
    </Screen>
  );
}

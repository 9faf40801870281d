import { officialSerial } from '@runut/domain/label/serial';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice, useEnvironment } from '../../../app/context';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

/** The live camera. It passes on official labels, and warns of any other code. */
export function Viewfinder({ onSerial }: { onSerial: (serial: string) => void }) {
  const { t } = useTranslation();
  const { Scanner } = useDevice();
  const { verifyBaseUrl } = useEnvironment();
  const [isTorchOn, setTorchOn] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const [foreignCode, setForeignCode] = useState<string>();

  function read(code: string) {
    const serial = officialSerial(code, verifyBaseUrl);
    if (serial) onSerial(serial);
    else setForeignCode(code);
  }

  if (hasFailed) {
    return (
      <Notice
        tone="warn"
        title={t('scan.cameraFailed')}
        text={t('scan.cameraFailedBody')}
        action={{ label: t('common.retry'), onPress: () => setFailed(false) }}
      />
    );
  }

  return (
    <>
      {foreignCode !== undefined && (
        <Notice
          tone="bad"
          title={t('scan.unofficial')}
          text={t('scan.unofficialBody')}
          action={{ label: t('common.close'), onPress: () => setForeignCode(undefined) }}
        >
          <Text variant="tag" color="bad" numberOfLines={2}>
            {foreignCode}
          </Text>
        </Notice>
      )}
      <View className="min-h-64 grow items-center justify-center overflow-hidden rounded-3xl bg-night-card">
        <Scanner isTorchOn={isTorchOn} onCode={read} onFault={() => setFailed(true)} />
        <View className="h-48 w-48 rounded-3xl border-4 border-durian" />
        <View className="absolute bottom-3 right-3">
          <IconButton
            kind="onDark"
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            onPress={() => setTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <Text color="muted" className="text-center">
        {t('scan.aim')}
      </Text>
    </>
  );
}

import type { Lot } from '@runut/domain/lot/lot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../../app/context';
import { stampFor } from '../../../services/capture/stamp';
import { FixProgress } from '../../common/location/FixProgress';
import { AccuracyBadges } from '../../common/location/PlaceBadges';
import { useFix } from '../../common/location/useFix';
import { Badge } from '../../ui/Badge';
import { Notice } from '../../ui/Notice';
import { Footer, Screen } from '../../ui/Screen';
import { useIsInFront } from '../../ui/useIsInFront';
import { ShutterButton } from './ShutterButton';
import { useShooting } from './useShooting';
import { Viewfinder } from './Viewfinder';

/** The camera and the GPS, both running. Mount it only with both permissions. */
export function LiveCapture({ lot }: { lot: Lot }) {
  const { t } = useTranslation();
  const { Camera } = useDevice();
  const isInFront = useIsInFront();
  const { status, statusNow, retry, acceptWeak } = useFix();
  const { shutter, easel, shoot, isBusy } = useShooting(lot.id);
  const [camera, setCamera] = useState<'starting' | 'ready' | 'failed'>('starting');
  if (!isInFront && camera !== 'starting') setCamera('starting');

  const hasFix = status.state === 'ready';

  function press() {
    const stamp = stampFor(statusNow(), lot.lotCode);
    if (stamp) shoot(stamp);
  }

  const notices = (
    <>
      {camera === 'failed' && (
        <Notice
          tone="warn"
          title={t('capture.noCamera')}
          text={t('capture.noCameraHint')}
          action={{ label: t('common.retry'), onPress: () => setCamera('starting') }}
        />
      )}
      {hasFix && status.isClockWrong && (
        <Notice
          tone="warn"
          icon="clock-alert-outline"
          title={t('capture.wrongClock')}
          text={t('capture.wrongClockHint')}
        />
      )}
      {!hasFix && camera !== 'failed' && (
        <FixProgress status={status} onRetry={retry} onUseAnyway={acceptWeak} />
      )}
    </>
  );

  return (
    <View className="flex-1 overflow-hidden">
      {easel}
      <Screen dark title={t('capture.title')}>
        <Viewfinder stamp={stampFor(status, lot.lotCode)} notices={notices}>
          {isInFront && camera !== 'failed' && (
            <Camera
              shutter={shutter}
              onReady={() => setCamera('ready')}
              onFail={() => setCamera('failed')}
            />
          )}
        </Viewfinder>
        <Footer>
          <View className="min-h-8 flex-row flex-wrap justify-center gap-1.5">
            {isBusy && <Badge tone="quiet" icon="stamper" label={t('capture.stamping')} />}
            {!isBusy && hasFix && <AccuracyBadges accuracyM={status.fix.accuracyM} />}
          </View>
          <ShutterButton onPress={hasFix && camera === 'ready' ? press : undefined} busy={isBusy} />
        </Footer>
      </Screen>
    </View>
  );
}

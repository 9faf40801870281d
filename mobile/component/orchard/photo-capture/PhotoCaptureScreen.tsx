import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Params } from '../../../routes/params';
import { useGo } from '../../../routes/useGo';
import { useLotQuery } from '../../../store/records';
import { DeniedNotice } from '../../common/permission/DeniedNotice';
import { Disclosure } from '../../common/permission/Disclosure';
import { usePermission } from '../../common/permission/usePermission';
import { Body } from '../../ui/Body';
import { Loaded } from '../../ui/feedback/Loaded';
import { Footer, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { LiveCapture } from './LiveCapture';
import { ShutterButton } from './ShutterButton';

export function PhotoCaptureScreen({ lotId }: Params['PhotoCapture']) {
  const { t } = useTranslation();
  const { back } = useGo();
  const lot = useLotQuery(lotId);
  const needs = [
    { capability: 'camera' as const, ...usePermission('camera') },
    { capability: 'location' as const, ...usePermission('location') },
  ];
  const denied = needs.filter(({ state }) => state === 'denied');
  const unasked = needs.find(({ state }) => state === 'unasked');
  const title = t('capture.title');

  if (lot.isLoading || needs.some(({ state }) => !state))
    return <View className="flex-1 bg-night" />;
  if (!lot.data) {
    return (
      <Screen title={title}>
        <Loaded query={lot}>{() => null}</Loaded>
      </Screen>
    );
  }
  // Nobody is asked for one permission while the other makes a photo impossible.
  if (denied.length > 0) {
    return (
      <Screen dark title={title}>
        <Body>
          <View className="grow justify-center gap-3">
            {denied.map(({ capability }) => (
              <DeniedNotice key={capability} capability={capability} />
            ))}
          </View>
        </Body>
        <Footer>
          <Text variant="small" color="night-muted" className="pb-1 text-center">
            {t('capture.needsBoth')}
          </Text>
          <ShutterButton />
        </Footer>
      </Screen>
    );
  }
  if (!unasked) return <LiveCapture lot={lot.data} />;
  const { capability, request } = unasked;
  return (
    <Disclosure key={capability} capability={capability} onContinue={request} onDecline={back} />
  );
}

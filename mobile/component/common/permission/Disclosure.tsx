import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Capability } from '../../../services/device/permissions';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { Footer, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const ICONS = {
  location: { main: 'map-marker-radius-outline', first: 'tree-outline', second: 'camera-outline' },
  camera: { main: 'camera-outline', first: 'basket-outline', second: 'qrcode-scan' },
} as const;

const Reason = ({ icon, title, body }: { icon: IconName; title: string; body: string }) => (
  <View className="flex-row gap-3 rounded-2xl bg-night-card p-4">
    <Icon name={icon} color="durian" />
    <View className="flex-1">
      <Text variant="strong" color="white">
        {title}
      </Text>
      <Text variant="small" color="night-muted">
        {body}
      </Text>
    </View>
  </View>
);

interface Props {
  capability: Capability;
  onContinue(): void;
  onDecline(): void;
}

/** A whole screen that says why, before the system asks for a permission. */
export function Disclosure({ capability, onContinue, onDecline }: Props) {
  const { t } = useTranslation();
  const icons = ICONS[capability];
  return (
    <Screen dark>
      <Body>
        <View className="grow justify-center gap-3 pt-6">
          <View className="items-center gap-2 pb-2">
            <View className="mb-2 h-24 w-24 items-center justify-center rounded-full bg-plum">
              <Icon name={icons.main} color="white" size={48} />
            </View>
            <Text role="heading" variant="headline" color="white" className="text-center">
              {t(`permission.${capability}.title`)}
            </Text>
            <Text color="night-muted" className="text-center">
              {t(`permission.${capability}.lead`)}
            </Text>
          </View>
          {(['first', 'second'] as const).map((use) => (
            <Reason
              key={use}
              icon={icons[use]}
              title={t(`permission.${capability}.${use}`)}
              body={t(`permission.${capability}.${use}Body`)}
            />
          ))}
          <Reason
            icon="shield-check-outline"
            title={t('permission.background')}
            body={t('permission.backgroundBody')}
          />
        </View>
      </Body>
      <Footer>
        <Button kind="accent" label={t('permission.continue')} onPress={onContinue} />
        <Button kind="onDark" label={t('permission.notNow')} onPress={onDecline} />
      </Footer>
    </Screen>
  );
}

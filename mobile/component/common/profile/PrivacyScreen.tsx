import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Body } from '../../ui/Body';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const TOPICS = [
  { key: 'kept', icon: 'database-outline' },
  { key: 'sensors', icon: 'camera-outline' },
  { key: 'seen', icon: 'eye-outline' },
  { key: 'public', icon: 'qrcode-scan' },
  { key: 'others', icon: 'map-outline' },
  { key: 'safe', icon: 'lock-outline' },
  { key: 'deletion', icon: 'account-remove-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <Body>
        <Text>{t('privacy.lead')}</Text>
        {TOPICS.map(({ key, icon }) => (
          <View key={key} className="flex-row gap-3 border-t border-line pt-4">
            <Icon name={icon} color="plum" />
            <View className="flex-1 gap-1">
              <Text role="heading" variant="strong">
                {t(`privacy.${key}`)}
              </Text>
              <Text variant="small" color="muted">
                {t(`privacy.${key}Body`)}
              </Text>
            </View>
          </View>
        ))}
      </Body>
    </Screen>
  );
}

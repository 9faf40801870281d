import { ROLE_NAMES } from '@runut/domain/account/role-names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEnvironment, useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import { useGo } from '../../../routes/useGo';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { LanguageChoice } from '../sign-in/LanguageChoice';
import { Avatar } from './Avatar';
import { useSignOut } from './useSignOut';

export function ProfileScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { fullName, email, role, regionCode } = useUser();
  const { appVersion } = useEnvironment();
  const signOut = useSignOut();
  return (
    <Screen title={t('tab.Profile')}>
      <Body>
        <View className="items-center">
          <Avatar fullName={fullName} large />
          <Text variant="title" className="pt-2 text-center">
            {fullName}
          </Text>
          <Text variant="small" color="muted" className="max-w-full text-center">
            {email}
          </Text>
        </View>
        <Card className="pb-2">
          <Fact label={t('profile.role')}>{ROLE_NAMES[role][format.language]}</Fact>
          <Fact label={t('profile.region')}>{format.region(regionCode)}</Fact>
          <View className="border-t border-line pt-3">
            <Text variant="small" color="muted">
              {t('profile.language')}
            </Text>
            <LanguageChoice />
          </View>
        </Card>
        <View className="gap-2">
          <Row
            icon="lock-outline"
            title={t('password.title')}
            onPress={() => go.to('ChangePassword')}
          />
          <Row
            icon="shield-check-outline"
            title={t('privacy.title')}
            onPress={() => go.to('Privacy')}
          />
          <Row
            icon="account-remove-outline"
            title={t('erasure.request')}
            onPress={() => go.to('DeleteData')}
          />
        </View>
        <Button kind="outline" icon="logout" label={t('profile.signOut')} onPress={signOut.run} />
        <Text variant="tag" color="muted" className="text-center">
          {t('profile.version', { version: appVersion })}
        </Text>
      </Body>
    </Screen>
  );
}

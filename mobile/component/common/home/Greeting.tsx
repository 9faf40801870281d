import { ROLE_NAMES } from '@runut/domain/account/role-names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import { Text } from '../../ui/Text';
import { Avatar } from '../profile/Avatar';

export function Greeting() {
  const { t } = useTranslation();
  const format = useFormat();
  const { fullName, role, regionCode } = useUser();
  return (
    <View className="flex-row items-center gap-3 pt-3">
      <Avatar fullName={fullName} />
      <View className="flex-1">
        <Text role="heading" variant="title">
          {t('home.greeting', { name: fullName })}
        </Text>
        <Text variant="small" color="muted">
          {ROLE_NAMES[role][format.language]} · {format.region(regionCode)}
        </Text>
      </View>
    </View>
  );
}

import { credentials } from '@runut/domain/account/account';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import { useAppSelector } from '../../../store/hooks';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { PasswordField } from '../../ui/form/PasswordField';
import { TextField } from '../../ui/form/TextField';
import { useSavingForm } from '../../ui/form/useSavingForm';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Brand } from './Brand';
import { LanguageChoice } from './LanguageChoice';
import { Trail } from './Trail';

export function SignInScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const hasExpired = useAppSelector((state) => state.account.hasExpired);
  const form = useSavingForm({
    schema: credentials,
    initial: { email: '', password: '' },
    save: useRuntime().auth.signIn,
  });
  return (
    <Screen>
      <Body>
        <View className="items-center pt-2">
          <LanguageChoice />
        </View>
        <View className="grow items-center justify-center gap-1">
          <Brand />
          <Text color="muted" className="pb-3 text-center">
            {t('signIn.tagline')}
          </Text>
          <Trail />
        </View>
        {hasExpired && (
          <Notice tone="info" title={t('signIn.expired')} text={t('signIn.expiredBody')} />
        )}
        <TextField
          control={form.control}
          name="email"
          label={t('signIn.email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          {...form.leadsTo('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('signIn.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        {form.failure && <Notice tone="bad" text={format.failure(form.failure)} />}
        <Button label={t('signIn.submit')} busy={form.isSaving} onPress={form.submit} />
        <View className="items-center">
          <Text variant="small" color="muted" className="text-center">
            {t('signIn.noAccount')}
          </Text>
          <Text variant="label">{t('signIn.contact')}</Text>
        </View>
      </Body>
    </Screen>
  );
}

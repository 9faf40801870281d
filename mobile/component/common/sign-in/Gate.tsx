import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '../../../app/context';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { useAction } from '../../ui/feedback/useAction';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Brand } from './Brand';

interface Props {
  title: string;
  lead: string;
  children: ReactNode;
}

/** A screen that stands between a sign-in and the app. Signing out is the way back. */
export function Gate({ title, lead, children }: Props) {
  const { t } = useTranslation();
  const signOut = useAction(useRuntime().auth.signOut);
  return (
    <Screen>
      <Body>
        <View className="grow justify-center gap-4 pt-6">
          <Brand />
          <View className="gap-1 py-2">
            <Text role="heading" variant="headline" className="text-center">
              {title}
            </Text>
            <Text color="muted" className="text-center">
              {lead}
            </Text>
          </View>
          {children}
        </View>
        <Button kind="plain" label={t('profile.signOut')} onPress={signOut.run} />
      </Body>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { useRuntime, useUser } from '../../../app/context';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { useAction } from '../../ui/feedback/useAction';
import { Screen } from '../../ui/Screen';

export function ProfileScreen() {
  const { t } = useTranslation();
  const signOut = useAction(useRuntime().auth.signOut);
  return (
    <Screen title={useUser().fullName}>
      <Body>
        <Button label={t('profile.signOut')} busy={signOut.busy} onPress={signOut.run} />
      </Body>
    </Screen>
  );
}

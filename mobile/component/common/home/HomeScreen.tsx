import { useTranslation } from 'react-i18next';
import { useSession, useUser } from '../../../app/context';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { useAction } from '../../ui/feedback/useAction';
import { Screen } from '../../ui/Screen';

export function HomeScreen() {
  const { t } = useTranslation();
  const sync = useAction(useSession().sync.now);
  return (
    <Screen title={useUser().fullName}>
      <Body>
        <Button label={t('home.syncNow')} busy={sync.busy} onPress={sync.run} />
      </Body>
    </Screen>
  );
}

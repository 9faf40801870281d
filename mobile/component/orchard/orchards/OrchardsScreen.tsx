import { may } from '@runut/domain/account/permissions';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/context';
import { useGo } from '../../../routes/useGo';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { OrchardList } from './OrchardList';

export function OrchardsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const isGrower = may(useUser().role, 'grow');
  return (
    <Screen title={t('tab.Orchards')}>
      <OrchardList onPick={({ id }) => go.to('Orchard', { id })} />
      {isGrower && (
        <IconButton
          kind="floating"
          icon="plus"
          label={t('orchards.add')}
          onPress={() => go.to('OrchardForm')}
        />
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useEnvironment } from '../../../app/context';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useAction } from '../../ui/feedback/useAction';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Gate } from './Gate';

export function ConsolePointerScreen() {
  const { t } = useTranslation();
  const address = `${useEnvironment().apiUrl}/admin`;
  const open = useAction(() => Linking.openURL(address));
  return (
    <Gate title={t('console.title')} lead={t('console.lead')}>
      <Card className="items-center">
        <Icon name="laptop" color="plum" size={40} />
        <Text variant="strong" selectable className="max-w-full text-center">
          {address}
        </Text>
      </Card>
      <Button icon="open-in-new" label={t('console.open')} onPress={open.run} />
    </Gate>
  );
}

import { may } from '@runut/domain/account/permissions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../../app/context';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const FATES = [
  {
    title: 'goes',
    mark: { name: 'close', color: 'bad' },
    items: [
      { key: 'account', who: 'useApp' },
      { key: 'ownerDetails', who: 'grow' },
      { key: 'unusedHarvests', who: 'grow' },
      { key: 'contactNames', who: 'pack' },
      { key: 'drafts', who: 'pack' },
    ],
  },
  {
    title: 'stays',
    mark: { name: 'archive-outline', color: 'muted' },
    items: [
      { key: 'shippedHarvests', who: 'grow' },
      { key: 'shipments', who: 'pack' },
      { key: 'decisions', who: 'inspect' },
      { key: 'holds', who: 'inspect' },
      { key: 'labels', who: 'useApp' },
      { key: 'phoneCopy', who: 'useApp' },
    ],
  },
] as const;

/** What a deletion request would erase of this user's, and what it would leave. */
export function Fates() {
  const { t } = useTranslation();
  const { role } = useUser();
  return FATES.map(({ title, mark, items }) => (
    <Card key={title} title={t(`erasure.${title}`)}>
      {items
        .filter(({ who }) => may(role, who))
        .map(({ key }) => (
          <View key={key} className="flex-row gap-2">
            <Icon {...mark} size={20} />
            <Text variant="small" className="flex-1">
              {t(`erasure.item.${key}`)}
            </Text>
          </View>
        ))}
    </Card>
  ));
}

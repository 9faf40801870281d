import type { Finding } from '@runut/domain/evidence/finding';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { FindingText } from './FindingText';

/** Every finding in full, for a dialog. */
export function FindingList({ findings }: { findings: (Finding & { seen?: boolean })[] }) {
  const { t } = useTranslation();
  return (
    <View role="list" className="gap-3 rounded-2xl bg-durian-soft p-4">
      {findings.map((finding) => (
        <View key={finding.key} role="listitem" className="flex-row gap-2">
          <Icon name="alert-outline" color="warn" size={18} />
          <View className="flex-1 gap-1">
            <FindingText finding={finding} />
            {finding.seen === false && (
              <Badge tone="bad" icon="eye-off-outline" label={t('findings.unseen')} />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

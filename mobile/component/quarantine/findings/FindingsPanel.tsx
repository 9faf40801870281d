import { may } from '@runut/domain/account/permissions';
import { isEditable } from '@runut/domain/shipment/qc';
import type { Shipment } from '@runut/domain/shipment/shipment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import type { Local } from '../../../services/database/records';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { Unfolding } from '../../ui/Unfolding';
import { DecisionRow } from './DecisionRow';
import { FindingRow } from './FindingRow';
import { useFindings, type Findings } from './useFindings';

const LOOKS = {
  clear: { frame: 'border-good-soft bg-good-soft', icon: 'shield-check-outline', color: 'good' },
  flagged: { frame: 'border-durian bg-durian-soft', icon: 'alert-outline', color: 'warn' },
} as const;

/** An officer must never take "not loaded" for "nothing found". */
function NotLoaded({ error, refetch }: Findings) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!error) return <Notice tone="quiet" icon="shield-search" title={t('findings.checking')} />;
  return (
    <Notice
      tone="warn"
      title={t('findings.failed')}
      text={format.failure(error)}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
}

function Panel({ shipment, isOfficer }: { shipment: Shipment; isOfficer: boolean }) {
  const { t } = useTranslation();
  const findings = useFindings(shipment);
  if (!findings.data) return isOfficer && <NotLoaded {...findings} />;

  const { items, decisions } = findings.data;
  const count = items.length;
  if (count === 0 && !isOfficer) return null;
  const { frame, icon, color } = LOOKS[count > 0 ? 'flagged' : 'clear'];
  const lots = t('findings.lots', { count: shipment.lots.length });
  return (
    <View className={`rounded-2xl border ${frame}`}>
      <View className="flex-row items-center gap-3 p-4">
        <Icon name={icon} color={color} />
        <View className="flex-1">
          <Text role="heading" variant="strong">
            {t(count > 0 ? 'findings.title' : 'findings.clear', { count, lots })}
          </Text>
          {!isOfficer && <Text variant="small">{t('findings.forPacker')}</Text>}
        </View>
      </View>
      <Unfolding items={items} first={3}>
        {(finding) => <FindingRow key={finding.key} finding={finding} />}
      </Unfolding>
      {decisions.map((decision) => (
        <DecisionRow key={decision.at} decision={decision} />
      ))}
    </View>
  );
}

/** An officer always sees this. A packer does while they can act on it, and the server has their edits. */
export function FindingsPanel({ shipment }: { shipment: Local<Shipment> }) {
  const isOfficer = may(useUser().role, 'inspect');
  const isWanted = isOfficer || (isEditable(shipment.qcStatus) && shipment.syncState === 'synced');
  return isWanted && <Panel shipment={shipment} isOfficer={isOfficer} />;
}

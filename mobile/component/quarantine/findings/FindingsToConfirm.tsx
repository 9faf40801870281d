import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { FindingList } from './FindingList';
import type { Findings } from './useFindings';

/** What an officer accepts by passing a shipment. */
export function FindingsToConfirm({ findings: { data, error } }: { findings: Findings }) {
  const { t } = useTranslation();
  if (!data) {
    const title = t(error ? 'findings.failed' : 'findings.checking');
    return <Notice tone="warn" title={title} text={t('findings.passBlind')} />;
  }
  if (data.items.length === 0) return <Notice tone="good" text={t('findings.none')} />;
  return (
    <>
      <Text variant="strong">{t('findings.passDespite', { count: data.items.length })}</Text>
      <FindingList findings={data.items} />
    </>
  );
}

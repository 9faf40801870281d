import type { Observation } from '@runut/domain/evidence/finding';
import { unbrokenContainerNo } from '@runut/domain/shipment/container';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { Text } from '../../ui/Text';

/** A finding as a sentence with its numbers, over the lot or orchard that it is about. */
export function FindingText({ finding: { code, params, evidence } }: { finding: Observation }) {
  const { t } = useTranslation();
  const format = useFormat();

  // A param's name ends in its unit.
  function write(name: string, value: string | number) {
    if (name === 'count') return value;
    if (typeof value === 'number') return format[name.endsWith('Kg') ? 'kg' : 'number'](value);
    if (name.endsWith('Date')) return format.date(value);
    return /containerNo$/i.test(name) ? unbrokenContainerNo(value) : value;
  }

  const subject = params.lotCode ?? params.orchardName;
  const sentence = t(`finding.${code}`, {
    ...Object.fromEntries(
      Object.entries(params).map(([name, value]) => [name, write(name, value)]),
    ),
    // Only a reuse inside the region can name the other record.
    context: (evidence.otherLotId ?? evidence.otherShipmentId) ? 'named' : undefined,
    defaultValue: t('findings.unknown', { code }),
  });
  return (
    <View>
      <Text variant="label">{sentence}</Text>
      {subject !== undefined && (
        <Text variant="small" color="muted">
          {subject}
        </Text>
      )}
    </View>
  );
}

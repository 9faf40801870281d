import type { DocumentKind } from '@runut/domain/evidence/documents';
import type { Shipment } from '@runut/domain/shipment/shipment';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { Local } from '../../../services/database/records';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useShareDocument, type Subject } from './useShareDocument';

function DocumentRow({
  kind,
  icon,
  subject,
}: {
  kind: DocumentKind;
  icon: IconName;
  subject: Subject;
}) {
  const { t } = useTranslation();
  const { run, busy } = useShareDocument(kind, subject);
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      onPress={() => run()}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60"
    >
      <Icon name={icon} color="plum" size={26} />
      <View className="flex-1">
        <Text>{t(`documents.${kind}.name`)}</Text>
        <Text variant="small" color="muted">
          {t(`documents.${kind}.about`)}
        </Text>
      </View>
      <View aria-hidden>
        {busy ? (
          <ActivityIndicator size={22} />
        ) : (
          <Icon name="share-variant-outline" color="muted" />
        )}
      </View>
    </Pressable>
  );
}

/** The server writes these, so they wait until it has every change made on this phone. */
export function ShipmentDocuments({ shipment }: { shipment: Local<Shipment> }) {
  const { t } = useTranslation();
  const subject: Subject = { kind: 'shipment', id: shipment.id, name: shipment.containerNo };
  return (
    <Card title={t('documents.title')}>
      {shipment.syncState === 'synced' ? (
        <>
          <DocumentRow kind="packing-list" icon="file-table-outline" subject={subject} />
          <DocumentRow kind="recall-list" icon="file-search-outline" subject={subject} />
          <DocumentRow kind="epcis" icon="file-code-outline" subject={subject} />
        </>
      ) : (
        <Text variant="small" color="muted">
          {t('documents.afterSync')}
        </Text>
      )}
    </Card>
  );
}

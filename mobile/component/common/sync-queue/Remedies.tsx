import { may } from '@runut/domain/account/permissions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession, useUser } from '../../../app/context';
import { useGo } from '../../../routes/useGo';
import { retryItem } from '../../../services/records/queue';
import type { QueueItem } from '../../../services/sync/queue';
import { EDIT_CLASH } from '../../../services/sync/send';
import { FILE_MISSING } from '../../../services/sync/upload';
import { Button } from '../../ui/Button';
import { useAction } from '../../ui/feedback/useAction';

const FORMS = {
  orchards: { screen: 'OrchardForm', who: 'grow' },
  lots: { screen: 'LotForm', who: 'grow' },
  packingHouses: { screen: 'HouseForm', who: 'pack' },
  shipments: { screen: 'ShipmentForm', who: 'pack' },
} as const;

/** Refusals that the same request would meet every time. */
const FINAL = [EDIT_CLASH, FILE_MISSING, 'stale_version', 'findings_changed', 'photo_withdrawn'];

interface Props {
  item: QueueItem;
  code: string;
  onDiscard: () => void;
}

/** What the user can do about a failed item. */
export function Remedies({ item, code, onDiscard }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const session = useSession();
  const { role } = useUser();
  const retry = useAction(() => retryItem(session, item));
  const { seq, kind, action, recordId: id } = item;

  function correction() {
    if (!item.canOpen || seq === null || kind === 'photos' || action === 'delete') return undefined;
    if (code === EDIT_CLASH)
      return { label: t('queue.choose'), onPress: () => go.to('Clash', { seq }) };
    if (action === 'submit' || action === 'decide')
      return { label: t('queue.openShipment'), onPress: () => go.to('Shipment', { id }) };
    const { screen, who } = FORMS[kind];
    return may(role, who)
      ? { label: t('queue.correct'), onPress: () => go.to(screen, { id }) }
      : undefined;
  }

  const correct = correction();
  return (
    <View className="flex-row flex-wrap gap-2">
      {correct && <Button kind="accent" className="grow" {...correct} />}
      {!FINAL.includes(code) && (
        <Button kind="outline" className="grow" label={t('queue.retry')} onPress={retry.run} />
      )}
      <Button kind="danger" className="grow" label={t('queue.discard')} onPress={onDiscard} />
    </View>
  );
}

import type { Orchard } from '@runut/domain/orchard/orchard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../app/context';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { useAction } from '../../ui/feedback/useAction';

/** An officer's phone never stores the number: it is fetched by a tap, and goes with the screen. */
export function OwnerIdNumber({ orchard }: { orchard: Orchard }) {
  const { t } = useTranslation();
  const { api } = useSession();
  const [fetched, setFetched] = useState<string | null>(null);
  const show = useAction(async () =>
    setFetched((await api.read('orchards', orchard.id)).ownerIdNo),
  );
  const number = orchard.ownerIdNo ?? fetched;
  return number === null ? (
    <Button
      kind="outline"
      icon="eye-outline"
      label={t('orchards.showIdNo')}
      busy={show.busy}
      onPress={show.run}
    />
  ) : (
    <Fact label={t('orchards.ownerIdNo')}>{number || '–'}</Fact>
  );
}

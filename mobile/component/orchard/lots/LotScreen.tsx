import { may } from '@runut/domain/account/permissions';
import { whyNoMorePhotos } from '@runut/domain/photo/photo';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import type { Params } from '../../../routes/params';
import { useGo } from '../../../routes/useGo';
import { useLotQuery, usePhotosQuery } from '../../../store/records';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/feedback/Loaded';
import { IconButton } from '../../ui/IconButton';
import { Footer, Screen } from '../../ui/Screen';
import { WhyDisabled } from '../../ui/WhyDisabled';
import { LotDetails } from './LotDetails';

export function LotScreen({ id }: Params['Lot']) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const query = useLotQuery(id);
  const mayAct = may(useUser().role, 'grow') && Boolean(query.data);
  const obstacle = whyNoMorePhotos(usePhotosQuery(id).data?.length ?? 0);
  const edit = (
    <IconButton
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => go.to('LotForm', { id })}
    />
  );
  return (
    <Screen title={t('lots.one')} action={mayAct && edit}>
      <Loaded query={query}>{(lot) => <LotDetails lot={lot} />}</Loaded>
      {mayAct && (
        <Footer>
          <WhyDisabled reason={obstacle && format.failure(obstacle)} />
          <Button
            icon="camera-outline"
            label={t('photos.add')}
            disabled={obstacle !== undefined}
            onPress={() => go.to('PhotoCapture', { lotId: id })}
          />
        </Footer>
      )}
    </Screen>
  );
}

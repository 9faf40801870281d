import { useTranslation } from 'react-i18next';
import type { MeasuredFix } from '../../../services/capture/fix';
import { Button } from '../../ui/Button';
import { Overlay } from '../../ui/Overlay';
import { DeniedNotice } from '../permission/DeniedNotice';
import { Disclosure } from '../permission/Disclosure';
import { usePermission } from '../permission/usePermission';
import { FixProgress } from './FixProgress';
import { useFix } from './useFix';

interface Props {
  onFix: (fix: MeasuredFix) => void;
  onCancel: () => void;
}

function Search({ onFix, onCancel }: Props) {
  const { t } = useTranslation();
  const { status, retry } = useFix(onFix);
  if (status.state === 'ready') return null;
  return (
    <>
      <FixProgress status={status} onRetry={retry} onUseAnyway={onFix} />
      <Button kind="outline" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

/** Reads one fix, after the disclosure if the permission is still to be asked for. */
export function Locator(props: Props) {
  const { t } = useTranslation();
  const { state, request } = usePermission('location');
  if (state === 'granted') return <Search {...props} />;
  if (state === 'denied') return <DeniedNotice capability="location" />;
  return (
    state === 'unasked' && (
      <Overlay label={t('permission.location.title')} onClose={props.onCancel}>
        <Disclosure capability="location" onContinue={request} onDecline={props.onCancel} />
      </Overlay>
    )
  );
}

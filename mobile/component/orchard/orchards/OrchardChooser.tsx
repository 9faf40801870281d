import { useTranslation } from 'react-i18next';
import { Overlay } from '../../ui/Overlay';
import { Screen } from '../../ui/Screen';
import { OrchardList } from './OrchardList';

interface Props {
  onChoose(orchardId: string): void;
  onClose: () => void;
}

/** Searchable, since a cooperative has hundreds of orchards and a region thousands. */
export function OrchardChooser({ onChoose, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Overlay label={t('orchards.choose')} onClose={onClose}>
      <Screen title={t('orchards.choose')}>
        <OrchardList
          onPick={({ id }) => {
            onChoose(id);
            onClose();
          }}
        />
      </Screen>
    </Overlay>
  );
}

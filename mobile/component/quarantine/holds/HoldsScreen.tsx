import { may } from '@runut/domain/account/permissions';
import type { Hold } from '@runut/domain/evidence/hold';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import { useGo } from '../../../routes/useGo';
import { useHoldsInfiniteQuery } from '../../../store/evidence';
import { Chips } from '../../ui/Chips';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { RecordList } from '../../ui/RecordList';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { HOLD_ICON, TARGETS } from './targets';
import { useTargetWords } from './useTargetWords';

function HoldRow({ hold }: { hold: Hold }) {
  const { t } = useTranslation();
  const go = useGo();
  const format = useFormat();
  const targetWords = useTargetWords();
  const { role } = useUser();
  const { icon, screen } = TARGETS[hold.targetKind];
  const lines = [
    hold.reason,
    format.byline(hold.placedByName, hold.createdAt),
    hold.liftedAt &&
      t('holds.liftedBy', { byline: format.byline(hold.liftedByName, hold.liftedAt) }),
  ];

  function open() {
    // A packer knows an orchard only by its lots.
    if (screen === 'Orchard' && !may(role, 'seeOrchards'))
      go.to('Lots', { orchardId: hold.targetId });
    else go.to(screen, { id: hold.targetId });
  }

  return (
    <Row
      icon={icon}
      title={targetWords(hold)}
      lines={lines.filter((line) => line !== null)}
      onPress={open}
    />
  );
}

export function HoldsScreen() {
  const { t } = useTranslation();
  const [lifted, setLifted] = useState(false);
  const query = useHoldsInfiniteQuery({ lifted });
  const options = [
    { value: false, label: t('holds.standing') },
    { value: true, label: t('holds.lifted') },
  ];
  return (
    <Screen title={t('holds.title')}>
      <Chips
        scrolls
        label={t('holds.title')}
        options={options}
        value={lifted}
        onChange={setLifted}
      />
      <RecordList
        query={query}
        row={(hold) => <HoldRow hold={hold} />}
        empty={
          <EmptyState
            icon={HOLD_ICON}
            title={t(lifted ? 'holds.noneLifted' : 'holds.none')}
            hint={t('holds.noneHint')}
          />
        }
      />
    </Screen>
  );
}

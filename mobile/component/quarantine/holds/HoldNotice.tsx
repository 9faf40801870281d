import { may } from '@runut/domain/account/permissions';
import type { Hold } from '@runut/domain/evidence/hold';
import { useTranslation } from 'react-i18next';
import { useSession, useUser } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import { liftHold } from '../../../services/records/holds';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/FeedbackProvider';
import { useAction } from '../../ui/feedback/useAction';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { Unfolding } from '../../ui/Unfolding';
import { HOLD_ICON } from './targets';
import { useTargetWords } from './useTargetWords';
import { useStandingHolds } from './useStandingHolds';

function LiftButton({ hold }: { hold: Hold }) {
  const { t } = useTranslation();
  const session = useSession();
  const targetWords = useTargetWords();
  const { confirm, toast } = useFeedback();
  const lift = useAction(async () => {
    const body = t('holds.liftBody', { target: targetWords(hold) });
    if (!(await confirm({ title: t('holds.liftTitle'), body, yes: t('holds.lift') }))) return;
    await liftHold(session, hold.id);
    toast(t('history.lifted'));
  });
  return (
    <Button
      kind="outline"
      label={t('holds.lift')}
      busy={lift.busy}
      onPress={lift.run}
      className="mt-2 self-start px-6"
    />
  );
}

/** Each hold that stands on one of these records, with its reason. An officer can lift it here. */
export function HoldNotice({ ids }: { ids: readonly string[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const targetWords = useTargetWords();
  const isOfficer = may(useUser().role, 'inspect');
  return (
    <Unfolding items={useStandingHolds(ids)} first={1}>
      {(hold) => (
        <Notice
          key={hold.id}
          tone="bad"
          icon={HOLD_ICON}
          title={t('holds.notice', { target: targetWords(hold) })}
          text={hold.reason ?? undefined}
        >
          <Text variant="small" color="muted">
            {format.byline(hold.placedByName, hold.createdAt)}
          </Text>
          {isOfficer ? (
            <LiftButton hold={hold} />
          ) : (
            <Text variant="small" color="muted">
              {t('holds.effect')}
            </Text>
          )}
        </Notice>
      )}
    </Unfolding>
  );
}

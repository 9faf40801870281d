import { holdCreate, type HoldReach, type HoldTarget } from '@runut/domain/evidence/hold';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../app/context';
import { useGo } from '../../../routes/useGo';
import { placeHold } from '../../../services/records/holds';
import { useHoldReachQuery } from '../../../store/evidence';
import { Loaded } from '../../ui/feedback/Loaded';
import { FormBody } from '../../ui/form/FormBody';
import { TextField } from '../../ui/form/TextField';
import { useSavingForm } from '../../ui/form/useSavingForm';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ReachCard } from './ReachCard';
import { TARGETS } from './targets';
import { useTargetWords } from './useTargetWords';

const schema = holdCreate.pick({ reason: true });

function HoldForm({ target, reach }: { target: HoldTarget; reach: HoldReach }) {
  const { t } = useTranslation();
  const go = useGo();
  const session = useSession();
  const targetWords = useTargetWords();
  const [id] = useState(session.random.uuid);
  const form = useSavingForm({
    schema,
    initial: { reason: '' },
    save: ({ reason }) => placeHold(session, { ...target, id, reason }),
  });
  return (
    <FormBody form={form} saveLabel={t('holds.place')} onSaved={go.back}>
      <Row icon={TARGETS[target.targetKind].icon} title={targetWords({ ...target, ...reach })} />
      <ReachCard reach={reach} />
      <TextField
        control={form.control}
        name="reason"
        label={t('holds.reason')}
        hint={t('holds.reasonHint')}
        multiline
      />
    </FormBody>
  );
}

export function HoldFormScreen(target: HoldTarget) {
  const { t } = useTranslation();
  return (
    <Screen title={t('holds.new')}>
      <Loaded query={useHoldReachQuery(target)}>
        {(reach) => <HoldForm target={target} reach={reach} />}
      </Loaded>
    </Screen>
  );
}

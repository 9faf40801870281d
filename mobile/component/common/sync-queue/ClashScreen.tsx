import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../app/context';
import type { Params } from '../../../routes/params';
import { useGo } from '../../../routes/useGo';
import { resolveClash, type Clash, type Side } from '../../../services/records/clash';
import { useClashQuery } from '../../../store/records';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/feedback/Loaded';
import { useAction } from '../../ui/feedback/useAction';
import { Notice } from '../../ui/Notice';
import { Footer, Screen } from '../../ui/Screen';
import { WhyDisabled } from '../../ui/WhyDisabled';
import { ClashChoice } from './ClashChoice';
import { useQueueWords } from './useQueueWords';

function Choices({ clash }: { clash: Clash }) {
  const { t } = useTranslation();
  const words = useQueueWords();
  const session = useSession();
  const go = useGo();
  const [choices, setChoices] = useState<Partial<Record<string, Side>>>({});
  const isOpen = clash.fields.some((field) => !choices[field]);
  const save = useAction(async () => {
    await resolveClash(session, clash, choices);
    go.back();
  });

  return (
    <>
      <Body>
        <Notice
          tone="info"
          icon="call-split"
          title={words.title(clash.entry)}
          text={t(clash.fields.length > 0 ? 'clash.lead' : 'clash.settled')}
        />
        {clash.fields.map((field) => (
          <ClashChoice
            key={field}
            clash={clash}
            field={field}
            chosen={choices[field]}
            onChoose={(side) => setChoices({ ...choices, [field]: side })}
          />
        ))}
      </Body>
      <Footer>
        {isOpen && <WhyDisabled reason={t('clash.chooseAll')} />}
        <Button label={t('clash.save')} disabled={isOpen} busy={save.busy} onPress={save.run} />
      </Footer>
    </>
  );
}

export function ClashScreen({ seq }: Params['Clash']) {
  const { t } = useTranslation();
  const query = useClashQuery(seq);
  return (
    <Screen title={t('clash.title')}>
      {/* A choice was made between two values, so it lapses when a pull brings another. */}
      <Loaded query={query}>
        {(clash) => <Choices key={String(clash.theirs.version)} clash={clash} />}
      </Loaded>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../app/context';
import { useFormat } from '../../../i18n/useFormat';
import { useOpenDeletionRequestQuery } from '../../../store/account';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/FeedbackProvider';
import { useAction } from '../../ui/feedback/useAction';
import { Notice } from '../../ui/Notice';
import { Footer, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Fates } from './Fates';

export function DeleteDataScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { confirm } = useFeedback();
  const { api } = useSession();
  const earlier = useOpenDeletionRequestQuery(undefined);
  const [justAskedAt, setJustAskedAt] = useState<string>();
  const askedAt = justAskedAt ?? earlier.data?.createdAt;

  const request = useAction(async () => {
    const isSure = await confirm({
      title: t('erasure.confirmTitle'),
      body: t('erasure.confirmBody'),
      yes: t('erasure.send'),
      isDestructive: true,
    });
    if (isSure) setJustAskedAt((await api.requestDeletion()).createdAt);
  });

  return (
    <Screen title={t('erasure.title')}>
      <Body>
        {earlier.isError && !askedAt && (
          <Notice tone="warn" icon="cloud-off-outline" text={t('erasure.needsServer')} />
        )}
        <Text>{t('erasure.lead')}</Text>
        <Fates />
      </Body>
      <Footer>
        {askedAt ? (
          <Notice
            tone="good"
            title={t('erasure.sent', { date: format.date(askedAt) })}
            text={t('erasure.sentBody')}
          />
        ) : (
          <Button
            kind="danger"
            label={t('erasure.request')}
            busy={request.busy}
            onPress={request.run}
          />
        )}
      </Footer>
    </Screen>
  );
}

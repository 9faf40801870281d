import { isVerifyAddress } from '@runut/domain/label/serial';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice, useEnvironment } from '../../../app/context';
import type { Params } from '../../../routes/params';
import { useGo } from '../../../routes/useGo';
import { Body } from '../../ui/Body';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { Footer, Screen } from '../../ui/Screen';

/** A label's public page, as an inspector abroad sees it. */
export function VerificationScreen({ url }: Params['Verification']) {
  const { t } = useTranslation();
  const go = useGo();
  const { WebPage } = useDevice();
  const { verifyBaseUrl } = useEnvironment();
  const [isUnreachable, setUnreachable] = useState(false);
  // The page has a form of its own, and the trace must be of the label that is showing.
  const [shownUrl, setShownUrl] = useState(url);

  function mayOpen(next: string): boolean {
    const isOurs = isVerifyAddress(next, verifyBaseUrl);
    // The page has no links, so any other address is a Wi-Fi login page that has come between.
    if (isOurs) setShownUrl(next);
    else setUnreachable(true);
    return isOurs;
  }

  function retry() {
    setShownUrl(url);
    setUnreachable(false);
  }

  return (
    <Screen title={t('scan.verification')}>
      {isUnreachable ? (
        <Body>
          <EmptyState
            icon="cloud-off-outline"
            title={t('scan.unchecked')}
            hint={t('scan.uncheckedHint')}
          >
            <Button kind="outline" icon="refresh" label={t('common.retry')} onPress={retry} />
          </EmptyState>
        </Body>
      ) : (
        <>
          <View className="flex-1 border-b border-line">
            <WebPage
              url={url}
              title={t('scan.verification')}
              mayOpen={mayOpen}
              onUnreachable={() => setUnreachable(true)}
            />
          </View>
          <Footer>
            <Button
              icon="source-branch"
              label={t('scan.trace')}
              onPress={() => go.to('Trace', { text: shownUrl })}
            />
          </Footer>
        </>
      )}
    </Screen>
  );
}

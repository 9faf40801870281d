import type { Verdict } from '@runut/domain/shipment/qc';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Screen';
import { WhyDisabled } from '../../ui/WhyDisabled';

interface Props {
  isHeld: boolean;
  onChoose(verdict: Verdict): void;
}

export function VerdictButtons({ isHeld, onChoose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const choice = (verdict: Verdict) => ({
    label: t(`review.action.${verdict}`),
    onPress: () => onChoose(verdict),
  });
  return (
    <Footer>
      {isHeld && <WhyDisabled reason={format.failure({ code: 'on_hold' })} />}
      <Button icon="check" disabled={isHeld} {...choice('passed')} />
      <View className="flex-row gap-2">
        <Button kind="danger" className="grow" {...choice('failed')} />
        <Button kind="outline" className="shrink grow" {...choice('returned')} />
      </View>
    </Footer>
  );
}

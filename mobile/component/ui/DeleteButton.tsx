import type { ProblemCode } from '@runut/domain/problem/catalogue';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useGo } from '../../routes/useGo';
import { Button } from './Button';
import { useFeedback } from './feedback/FeedbackProvider';
import { useAction } from './feedback/useAction';
import { WhyDisabled } from './WhyDisabled';

interface Props {
  label: string;
  question: { title: string; body: string; yes?: string };
  /** Whether each reason to keep the record applies. The first that does is shown. */
  obstacles?: Partial<Record<ProblemCode, boolean>>;
  remove(): Promise<void>;
  kind?: 'danger' | 'onDark';
}

/** Asks, deletes the record that the screen shows, and leaves the screen. */
export function DeleteButton({ label, question, obstacles = {}, remove, kind = 'danger' }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { confirm } = useFeedback();
  const { run, busy } = useAction(async () => {
    if (!(await confirm({ yes: t('common.delete'), ...question, isDestructive: true }))) return;
    await remove();
    go.back();
  });
  const [code] = Object.entries(obstacles).find(([, applies]) => applies) ?? [];
  return (
    <View className="gap-2">
      <Button
        kind={kind}
        icon="trash-can-outline"
        label={label}
        disabled={code !== undefined}
        busy={busy}
        onPress={run}
      />
      <WhyDisabled reason={code && format.failure({ code })} />
    </View>
  );
}

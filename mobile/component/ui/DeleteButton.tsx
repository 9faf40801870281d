import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '../../routes/useGo';
import { Button } from './Button';
import { useFeedback } from './feedback/FeedbackProvider';
import { useAction } from './feedback/useAction';
import { WhyDisabled } from './WhyDisabled';

interface Props {
  label: string;
  question: { title: string; body: string; yes?: string };
  /** Why the record cannot be deleted. */
  obstacle?: string;
  remove(): Promise<void>;
}

/** Asks, deletes the record that the screen shows, and leaves the screen. */
export function DeleteButton({ label, question, obstacle, remove }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const { confirm } = useFeedback();
  const { run, busy } = useAction(async () => {
    if (!(await confirm({ yes: t('common.delete'), ...question, isDestructive: true }))) return;
    await remove();
    go.back();
  });
  return (
    <View className="gap-2">
      <Button
        kind="danger"
        icon="trash-can-outline"
        label={label}
        disabled={obstacle !== undefined}
        busy={busy}
        onPress={run}
      />
      <WhyDisabled reason={obstacle} />
    </View>
  );
}

import { createContext, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProvided } from '../../../app/context';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';

interface Question {
  title: string;
  body: string;
  yes: string;
  no?: string;
  isDestructive?: boolean;
}

interface Feedback {
  confirm(question: Question): Promise<boolean>;
  toast(message: string): void;
}

const FeedbackContext = createContext<Feedback | null>(null);

export const useFeedback = () => useProvided(FeedbackContext);

// Below the title, where a toast covers neither the back button nor a screen's main action.
const TOAST_TOP = 60;
const readingTime = (message: string) => Math.max(3000, message.length * 80);

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [asked, setAsked] = useState<Question & { resolve(answer: boolean): void }>();
  const [message, setMessage] = useState<string>();
  const feedback = useMemo<Feedback>(
    () => ({
      confirm: (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
      toast: setMessage,
    }),
    [setMessage],
  );

  function answer(isYes: boolean) {
    asked?.resolve(isYes);
    setAsked(undefined);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {asked && (
        <Dialog
          title={asked.title}
          onClose={() => answer(false)}
          actions={
            <>
              <Button
                kind={asked.isDestructive ? 'danger' : 'primary'}
                label={asked.yes}
                onPress={() => answer(true)}
              />
              <Button
                kind={asked.isDestructive ? 'primary' : 'outline'}
                label={asked.no ?? t('common.cancel')}
                onPress={() => answer(false)}
              />
            </>
          }
        >
          <Text color="muted">{asked.body}</Text>
        </Dialog>
      )}
      {message !== undefined && (
        <Portal>
          <Snackbar
            key={message}
            visible
            duration={readingTime(message)}
            onDismiss={() => setMessage(undefined)}
            pointerEvents="none"
            wrapperStyle={{ top: insets.top + TOAST_TOP }}
            style={{ borderRadius: 16, marginHorizontal: 20 }}
          >
            {message}
          </Snackbar>
        </Portal>
      )}
    </FeedbackContext>
  );
}

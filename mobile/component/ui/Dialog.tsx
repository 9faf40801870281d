import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { COLORS } from '../../constants/theme';
import { Text } from './Text';

const FRAME = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: 440,
  maxHeight: '100%',
  borderRadius: 24,
  backgroundColor: COLORS.white,
} as const;

interface Props {
  title: string;
  onClose: () => void;
  /** Buttons, the main one first. */
  actions: ReactNode;
  children?: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({ title, onClose, actions, children }: Props) {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={{ padding: 20, paddingBottom: 20 + keyboardHeight }}
        contentContainerStyle={FRAME}
      >
        <View role="dialog" aria-label={title} className="shrink gap-4 p-5">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <ScrollView className="shrink grow-0" keyboardShouldPersistTaps="handled" tabIndex={0}>
            <View className="gap-3">{children}</View>
          </ScrollView>
          <View className="gap-2">{actions}</View>
        </View>
      </Modal>
    </Portal>
  );
}

import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import { DOUBLE_TAP_MS } from '../../constants/taps';
import { COLORS } from '../../constants/theme';
import { Layer } from './Layer';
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

/** Open while it is mounted. A tap beside it does nothing, as that could lose typing or a print run. */
export function Dialog({ title, onClose, actions, children }: Props) {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  // A button can open right under the finger, where a double tap would press it.
  const [armedTitle, setArmedTitle] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setArmedTitle(title), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [title]);

  return (
    <Layer>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={{ padding: 20, paddingBottom: 20 + keyboardHeight }}
        contentContainerStyle={FRAME}
      >
        <View role="dialog" aria-label={title} className="shrink gap-4 p-5">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <ScrollView
            className="-mx-5 shrink grow-0"
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
          >
            <View className="gap-3 px-5">{children}</View>
          </ScrollView>
          <View className="gap-2" pointerEvents={armedTitle === title ? 'auto' : 'none'}>
            {actions}
          </View>
        </View>
      </Modal>
    </Layer>
  );
}

import type { ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Room for a field's error between the field and the keyboard.
const KEYBOARD_GAP = 72;

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
}

/** A screen's scrolling content. It keeps the focused field clear of the keyboard. */
export const Body = ({ children, refreshControl }: Props) => (
  <KeyboardAwareScrollView
    bottomOffset={KEYBOARD_GAP}
    keyboardShouldPersistTaps="handled"
    refreshControl={refreshControl}
    tabIndex={0}
    contentContainerStyle={{ flexGrow: 1 }}
  >
    <View className="grow gap-4 px-5 pb-6 pt-1">{children}</View>
  </KeyboardAwareScrollView>
);

import { useRef, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { RevealContext, type HostView } from './useReveal';

// Room for a field's error between the field and the keyboard.
const KEYBOARD_GAP = 72;

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
}

/** A screen's scrolling content. It keeps the focused field clear of the keyboard. */
export function Body({ children, refreshControl }: Props) {
  const scroll = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<HostView>(null);

  function scrollTo(view: HostView): void {
    if (content.current)
      view.measureLayout(content.current, (_, y) => scroll.current?.scrollTo({ y }));
  }

  return (
    <KeyboardAwareScrollView
      ref={scroll}
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      tabIndex={0}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={content} className="grow gap-4 px-5 pb-6 pt-1">
        <RevealContext value={scrollTo}>{children}</RevealContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type Ref,
} from 'react';
import { Keyboard, type View } from 'react-native';

export type HostView = ComponentRef<typeof View>;

/** What a form calls to move to a bad field. */
export type FocusRef = Ref<{ focus(): void }>;

/** Scrolls the surrounding `Body` to a view inside it. */
export const RevealContext = createContext<((view: HostView) => void) | null>(null);

/** Brings into sight the view that has `view` as its ref, as focus does for a text input. */
export function useReveal(focusRef?: FocusRef) {
  const scrollTo = use(RevealContext);
  const view = useRef<HostView>(null);

  function reveal(): void {
    Keyboard.dismiss();
    // By the next frame, whatever made the view worth seeing has been laid out.
    requestAnimationFrame(() => view.current && scrollTo?.(view.current));
  }

  useImperativeHandle(focusRef, () => ({ focus: reveal }));
  return { view, reveal };
}

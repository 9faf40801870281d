import { createContext, useEffect, useReducer, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useProvided } from '../../app/context';

const CountContext = createContext<((change: number) => void) | null>(null);

/** Layers open over this. Paper alone would let a screen reader reach the buttons under them. */
export function LayerHost({ children }: { children: ReactNode }) {
  const [open, count] = useReducer((sum: number, change: number) => sum + change, 0);
  return (
    <CountContext value={count}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={open > 0}
          importantForAccessibility={open > 0 ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </Portal.Host>
    </CountContext>
  );
}

/** Lies over the nearest `LayerHost`, and has only the contexts that its host has. */
export function Layer({ children }: { children: ReactNode }) {
  const count = useProvided(CountContext);
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, [count]);
  return <Portal>{children}</Portal>;
}

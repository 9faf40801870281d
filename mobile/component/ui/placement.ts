import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Placement {
  isInTabs: boolean;
  onBack?: () => void;
}

/** Where a screen stands: the same list is a tab for one role and opens over the tabs for another. */
export const PlacementContext = createContext<Placement>({ isInTabs: false });

/** Padding that keeps a screen clear of the system's bars. The tab bar sees to its own. */
export function useSafePadding() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isInTabs } = use(PlacementContext);
  return {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isInTabs ? 0 : bottom,
  };
}

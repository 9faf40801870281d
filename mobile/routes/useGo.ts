import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useUser } from '../app/context';
import type { Params, ScreenName } from './params';
import { isTab } from './tabs';

export const TABS_ROUTE = 'Tabs';

export type Destination = {
  [Name in ScreenName]: Params[Name] extends undefined
    ? [name: Name]
    : Partial<Params[Name]> extends Params[Name]
      ? [name: Name, params?: Params[Name]]
      : [name: Name, params: Params[Name]];
}[ScreenName];

/** Navigation that need not know whether a screen is a tab for this user. */
export function useGo() {
  const navigation = useNavigation();
  const { role } = useUser();
  return useMemo(
    () => ({
      to(...[name, params]: Destination): void {
        // The second tap of a double tap finds this screen already covered.
        if (!navigation.isFocused()) return;
        // A tab is always given new params, so that it drops the filters of an earlier visit.
        navigation.dispatch(
          isTab(role, name)
            ? CommonActions.navigate(
                TABS_ROUTE,
                { screen: name, params: { ...params, openedAt: Date.now() } },
                { pop: true },
              )
            : StackActions.push(name, params),
        );
      },
      replace: (...[name, params]: Destination) =>
        navigation.dispatch(StackActions.replace(name, params)),
      back(): void {
        if (navigation.isFocused()) navigation.goBack();
      },
    }),
    [navigation, role],
  );
}

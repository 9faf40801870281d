import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useRoute } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { may } from '@runut/domain/account/permissions';
import { createElement, type ComponentType } from 'react';
import { useUser } from '../app/context';
import { CrashBoundary } from '../component/ui/feedback/CrashBoundary';
import { PlacementContext } from '../component/ui/placement';
import { NAVIGATION_THEME } from '../constants/theme';
import type { ScreenName } from './params';
import { TabBar } from './TabBar';
import { ROUTES } from './table';
import { isTab, TABS } from './tabs';
import { TABS_ROUTE, useGo } from './useGo';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

/** Shows the route's screen with its params as props. New params start the screen afresh. */
function RoutedScreen() {
  const { name, params } = useRoute();
  const isInTabs = isTab(useUser().role, name);
  const { back } = useGo();
  const onBack = isInTabs ? undefined : back;
  const screen = ROUTES[name as ScreenName].screen as ComponentType;
  return (
    <PlacementContext value={{ isInTabs, onBack }}>
      <CrashBoundary key={JSON.stringify(params)} onBack={onBack}>
        {createElement(screen, params)}
      </CrashBoundary>
    </PlacementContext>
  );
}

function RoleTabs() {
  const { role } = useUser();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS[role].map((name) => (
        <Tab.Screen key={name} name={name} component={RoutedScreen} />
      ))}
    </Tab.Navigator>
  );
}

/** Only the screens that the user's role may reach exist. */
export function Routes() {
  const { role } = useUser();
  const stacked = Object.entries(ROUTES).filter(
    ([name, { who }]) => may(role, who) && !isTab(role, name),
  );
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen name={TABS_ROUTE} component={RoleTabs} />
        {stacked.map(([name]) => (
          <Stack.Screen key={name} name={name} component={RoutedScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../component/ui/Icon';
import { Text } from '../component/ui/Text';
import { TAB_ICONS, type TabName } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      className="rounded-t-3xl border border-b-0 border-line bg-white"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-content flex-row self-center px-1">
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const isActive = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              className="grow items-center gap-0.5 py-2 active:opacity-60"
            >
              <View
                className={`h-8 w-14 items-center justify-center overflow-hidden rounded-full ${isActive ? 'bg-durian' : 'bg-white'}`}
              >
                <Icon name={TAB_ICONS[name]} color={isActive ? 'ink' : 'muted'} />
              </View>
              <Text variant="tag" color={isActive ? 'ink' : 'muted'} maxFontSizeMultiplier={1.3}>
                {t(`tab.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

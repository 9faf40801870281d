import { StatusBar } from 'expo-status-bar';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { PlacementContext, useSafePadding } from './placement';
import { Text } from './Text';

interface Props {
  title?: string;
  /** An icon button to the right of the title. */
  action?: ReactNode;
  /** For cameras, photos and permission disclosures. */
  dark?: boolean;
  children: ReactNode;
}

/** A screen's frame: safe area, centred title and back button. It holds a `Body` or a list, then a `Footer`. */
export function Screen({ title, action, dark = false, children }: Props) {
  const { t } = useTranslation();
  const { onBack } = use(PlacementContext);
  return (
    <View className={`flex-1 ${dark ? 'bg-night' : 'bg-white'}`} style={useSafePadding()}>
      {dark && <StatusBar style="light" />}
      <View className="w-full max-w-content flex-1 self-center">
        {title !== undefined && (
          <View className="min-h-16 flex-row items-center gap-1 px-5 py-2">
            <View className="w-12">
              {onBack && (
                <IconButton
                  icon="chevron-left"
                  kind={dark ? 'onDark' : 'filled'}
                  label={t('common.back')}
                  onPress={onBack}
                />
              )}
            </View>
            <Text
              role="heading"
              variant="title"
              color={dark ? 'white' : 'ink'}
              className="flex-1 text-center"
            >
              {title}
            </Text>
            <View className="w-12">{action}</View>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

/** A screen's main actions, which stay in reach below whatever scrolls. */
export const Footer = ({ children }: { children: ReactNode }) => (
  <View className="gap-2 px-5 pb-4 pt-2">{children}</View>
);

import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { COLORS } from '../../../constants/theme';

/** Disabled without `onPress`. */
export function ShutterButton({ onPress, busy = false }: { onPress?: () => void; busy?: boolean }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('capture.shutter')}
      aria-busy={busy}
      disabled={!onPress || busy}
      onPress={() => onPress?.()}
      className={`h-20 w-20 self-center rounded-full border-4 p-1 active:opacity-70 ${onPress ? 'border-white' : 'border-muted'}`}
    >
      <View
        aria-hidden
        className={`flex-1 items-center justify-center rounded-full ${onPress ? 'bg-durian' : 'bg-muted'}`}
      >
        {busy && <ActivityIndicator color={COLORS.ink} />}
      </View>
    </Pressable>
  );
}

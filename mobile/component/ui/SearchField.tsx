import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  onSubmit?: () => void;
}

/** Stands between a screen's title and its list. */
export function SearchField({ label, value, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <View className="mx-5 mb-2 min-h-[50px] flex-row items-center rounded-full bg-field pl-4">
      <Icon name="magnify" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={COLORS.muted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        className="min-w-0 flex-1 self-stretch px-2 text-[16px] outline-none"
        style={{ color: COLORS.ink }}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          kind="plain"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

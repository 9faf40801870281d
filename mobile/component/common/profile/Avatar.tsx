import { View } from 'react-native';
import { Text } from '../../ui/Text';

/** Titles follow a comma, as in "Dewi Anggraini, S.P.", and many Indonesians have one name. */
function initialsOf(fullName: string): string {
  const [name = ''] = fullName.split(',');
  const [first = '', ...rest] = name.split(' ').flatMap((word) => Array.from(word).slice(0, 1));
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export const Avatar = ({ fullName, large = false }: { fullName: string; large?: boolean }) => (
  <View
    aria-hidden
    className={`items-center justify-center rounded-full bg-plum ${large ? 'h-20 w-20' : 'h-12 w-12'}`}
  >
    <Text variant={large ? 'headline' : 'strong'} color="durian" allowFontScaling={false}>
      {initialsOf(fullName)}
    </Text>
  </View>
);

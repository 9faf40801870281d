import { Pressable, ScrollView, View } from 'react-native';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** One line that scrolls sideways, from edge to edge of the screen. */
  scrolls?: boolean;
}

/** One choice among a few. */
export function Chips<Value>({ label, options, value, onChange, scrolls = false }: Props<Value>) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${scrolls ? 'px-5' : 'flex-wrap'}`}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className="min-h-12 justify-center active:opacity-60"
          >
            <View
              className={`min-w-12 items-center rounded-full border px-3.5 py-2 ${isChosen ? 'border-durian bg-durian' : 'border-line bg-white'}`}
            >
              <Text variant="label">{option.label}</Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {chips}
      </ScrollView>
    </View>
  );
}

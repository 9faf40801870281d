import { useEffect, useRef, useState, type ComponentRef } from 'react';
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
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const [room, setRoom] = useState(0);
  const [chosenMiddle, setChosenMiddle] = useState(0);
  // A list can open on its last chip, and would look unfiltered with that one out of sight.
  useEffect(() => {
    if (room > 0)
      scroll.current?.scrollTo({ x: Math.max(0, chosenMiddle - room / 2), animated: false });
  }, [room, chosenMiddle]);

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
            onLayout={({ nativeEvent: { layout } }) => {
              if (isChosen) setChosenMiddle(layout.x + layout.width / 2);
            }}
            className="min-h-12 justify-center py-1 active:opacity-60"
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
        ref={scroll}
        horizontal
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {chips}
      </ScrollView>
    </View>
  );
}

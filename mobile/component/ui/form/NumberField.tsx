import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { Button } from '../Button';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';
import { causeOf } from './useSavingForm';

/** A typed number. When `1.250` could be read two ways, it offers both. */
export function NumberField<Values extends FieldValues, Clean>({
  unit = '',
  ...props
}: TextFieldProps<Values, Clean> & { unit?: string }) {
  const format = useFormat();
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const cause = causeOf(fieldState.error);
  const readings = cause?.code === 'ambiguous_number' ? Object.values(cause.params ?? {}) : [];
  return (
    <View className="gap-2">
      <TextField
        inputMode="decimal"
        // The iOS number pad has no return key, and this gives it a bar with one.
        enterKeyHint="done"
        trailing={
          unit !== '' && (
            <Text color="muted" className="pr-4">
              {unit}
            </Text>
          )
        }
        {...props}
      />
      {readings.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {readings.map((reading) => {
            const text = format.editable(Number(reading));
            return (
              <Button
                key={text}
                kind="outline"
                className="grow"
                label={`${text} ${unit}`}
                onPress={() => field.onChange(text)}
              />
            );
          })}
        </View>
      )}
    </View>
  );
}

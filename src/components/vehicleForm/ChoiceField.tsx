import { useController, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { vehicleFormText } from '../../constants/text/vehicleForm';
import { space } from '../../constants/theme';
import type { VehicleFormValues } from '../../utils/vehicleForm';
import { ChipRow } from '../ChipRow';
import { TextField, type TextFieldProps } from '../TextField';

type TextName = FieldPathByValue<VehicleFormValues, string>;

export interface ChoiceFieldProps extends TextFieldProps {
  name: TextName;
  choices?: readonly (string | number)[];
}

/** Free text, with its likely values one tap away. */
export function ChoiceField({
  name,
  choices = [],
  ...input
}: ChoiceFieldProps) {
  const { field, fieldState } = useController<VehicleFormValues, TextName>({
    name,
  });
  return (
    <View style={styles.field}>
      <TextField
        ref={field.ref}
        value={field.value}
        error={fieldState.error?.message}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...input}
      />
      {choices.length > 0 && (
        <View style={styles.choices}>
          <ChipRow
            label={vehicleFormText.choicesFor(input.label)}
            options={choices
              .map(String)
              .map(value => ({ value, label: value }))}
            value={field.value}
            onChange={field.onChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xxs },
  choices: { marginHorizontal: -space.gutter, marginBottom: -space.xs },
});

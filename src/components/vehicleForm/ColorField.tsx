import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { fieldLabels, vehicleFormText } from '../../constants/text/vehicleForm';
import { colors, radii, sizes, space } from '../../constants/theme';
import type { SwatchName } from '../../constants/vehicleChoices';
import type { VehicleFormValues } from '../../utils/vehicleForm';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';
import { Swatch } from '../vehicles/Swatch';

export interface ColorFieldProps {
  name: 'exteriorColor' | 'interiorColor';
  swatches: SwatchName[];
}

export function ColorField({ name, swatches }: ColorFieldProps) {
  const { field, fieldState } = useController<VehicleFormValues, typeof name>({
    name,
  });
  return (
    <View style={styles.field}>
      <TextField
        ref={field.ref}
        label={fieldLabels[name]}
        value={field.value}
        error={fieldState.error?.message}
        autoCapitalize="words"
        trailing={<Swatch colorName={field.value} size={sizes.icon} />}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
      >
        <View
          role="radiogroup"
          aria-label={vehicleFormText.choicesFor(fieldLabels[name])}
          style={styles.swatches}
        >
          {swatches.map(swatch => (
            <Touchable
              key={swatch}
              role="radio"
              aria-label={swatch}
              aria-checked={swatch === field.value}
              onPress={() => field.onChange(swatch)}
              style={styles.target}
            >
              <View
                style={[styles.ring, swatch === field.value && styles.chosen]}
              >
                <Swatch colorName={swatch} size={sizes.iconLarge} />
              </View>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xxs },
  scroller: { marginHorizontal: -space.gutter, marginBottom: -space.xs },
  swatches: { flexDirection: 'row', paddingHorizontal: space.md },
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: space.xxs,
    borderRadius: radii.pill,
    borderWidth: space.xxs,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.accent },
});

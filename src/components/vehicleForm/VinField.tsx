import { useFormContext } from 'react-hook-form';
import { fieldLabels } from '../../constants/text/vehicleForm';
import type { VehicleFormValues } from '../../utils/vehicleForm';
import { FormField } from '../FormField';
import type { TextFieldProps } from '../TextField';

export function VinField(
  props: Partial<Omit<TextFieldProps, 'value' | 'ref'>>,
) {
  const { control } = useFormContext<VehicleFormValues>();
  return (
    <FormField
      mono
      control={control}
      name="vin"
      label={fieldLabels.vin}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

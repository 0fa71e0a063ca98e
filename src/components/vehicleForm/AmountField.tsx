import { groupDigits, readDistance, readMoney } from '@lotlight/domain/numbers';
import { useFormContext } from 'react-hook-form';
import { Platform } from 'react-native';
import { fieldLabels } from '../../constants/text/vehicleForm';
import { useFormat } from '../../hooks/useFormat';
import { centsToForm } from '../../utils/vehicleForm';
import { FormField } from '../FormField';

type AmountName = 'priceCents' | 'soldPriceCents' | 'mileage';

export interface AmountFieldProps {
  name: AmountName;
  hint?: string;
}

/** A price or a distance. On leaving, it shows how "19.5k" was understood. */
export function AmountField({ name, hint }: AmountFieldProps) {
  const { control, getValues, setValue } =
    useFormContext<Record<AmountName, string>>();
  const { currencySymbol, distanceUnit } = useFormat();
  const { read, write, affix } =
    name === 'mileage'
      ? {
          read: readDistance,
          write: groupDigits,
          affix: { suffix: distanceUnit },
        }
      : {
          read: readMoney,
          write: centsToForm,
          affix: { prefix: currencySymbol },
        };

  const handleBlur = () => {
    const { value } = read(getValues(name));
    if (value !== undefined && Number.isSafeInteger(value)) {
      setValue(name, write(value), { shouldDirty: true });
    }
  };

  return (
    <FormField
      mono
      // Android selects all again at the next layout, which can follow the first digit.
      selectTextOnFocus={Platform.OS !== 'android'}
      control={control}
      name={name}
      label={fieldLabels[name]}
      hint={hint}
      inputMode={name === 'mileage' ? 'numeric' : 'decimal'}
      onBlur={handleBlur}
      {...affix}
    />
  );
}

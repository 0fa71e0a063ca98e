import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { COMMON_MAKES } from '../../constants/commonMakes';
import { fieldLabels, vehicleFormText } from '../../constants/text/vehicleForm';
import type { VehicleFormValues } from '../../utils/vehicleForm';
import { FormField } from '../FormField';
import { IconButton } from '../IconButton';
import { OptionSheet } from '../OptionSheet';
import { ChoiceField } from './ChoiceField';

const MAKE_OPTIONS = COMMON_MAKES.map(make => ({ value: make, label: make }));

export interface IdentityFieldsProps {
  /** The makes that the VIN allows. */
  makes?: string[];
}

export function IdentityFields({ makes }: IdentityFieldsProps) {
  const { control, getValues, setValue } = useFormContext<VehicleFormValues>();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <FormField
        mono
        control={control}
        name="year"
        label={fieldLabels.year}
        inputMode="numeric"
      />
      <ChoiceField
        name="make"
        label={fieldLabels.make}
        placeholder={vehicleFormText.makePlaceholder}
        choices={makes}
        trailing={
          <IconButton
            icon={ChevronDown}
            label={vehicleFormText.commonMakes}
            onPress={() => setPicking(true)}
          />
        }
      />
      <ChoiceField name="model" label={fieldLabels.model} />
      <ChoiceField name="trim" label={fieldLabels.trim} />
      <OptionSheet
        searchable
        visible={picking}
        title={fieldLabels.make}
        options={MAKE_OPTIONS}
        value={getValues('make')}
        onSelect={make =>
          setValue('make', make, { shouldDirty: true, shouldValidate: true })
        }
        onClose={() => setPicking(false)}
      />
    </>
  );
}

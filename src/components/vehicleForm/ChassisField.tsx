import { fieldLabels, vehicleFormText } from '../../constants/text/vehicleForm';
import { ChoiceField } from './ChoiceField';

export function ChassisField() {
  return (
    <ChoiceField
      mono
      name="chassisNumber"
      label={fieldLabels.chassisNumber}
      hint={vehicleFormText.chassisHint}
      autoCapitalize="characters"
    />
  );
}

import { SPEC_KEYS } from '@lotlight/domain/vehicle';
import type { SpecChoices } from '@lotlight/domain/vinSpecs';
import { fieldLabels, vehicleFormText } from '../../constants/text/vehicleForm';
import { COMMON_SPECS } from '../../constants/vehicleChoices';
import { ChoiceField } from './ChoiceField';

export interface SpecFieldsProps {
  /** The values that the VIN leaves open. */
  choices?: SpecChoices;
}

export function SpecFields({ choices = {} }: SpecFieldsProps) {
  return SPEC_KEYS.map(key => (
    <ChoiceField
      key={key}
      name={`specs.${key}`}
      label={fieldLabels[key]}
      placeholder={
        choices[key]?.length ? vehicleFormText.narrowedByVin : undefined
      }
      inputMode={key === 'doors' || key === 'seats' ? 'numeric' : 'text'}
      choices={choices[key] ?? COMMON_SPECS[key]}
    />
  ));
}

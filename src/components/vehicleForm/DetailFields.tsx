import { fieldLabels, vehicleFormText } from '../../constants/text/vehicleForm';
import {
  EXTERIOR_SWATCHES,
  INTERIOR_SWATCHES,
} from '../../constants/vehicleChoices';
import { AmountField } from './AmountField';
import { ChoiceField } from './ChoiceField';
import { ColorField } from './ColorField';
import { DayField } from './DayField';
import { FieldRow } from './FieldRow';

export interface DetailFieldsProps {
  /** Only a new car is given a stock number when that is left blank. */
  isNew?: boolean;
}

export function DetailFields({ isNew = true }: DetailFieldsProps) {
  return (
    <>
      <FieldRow>
        <AmountField name="priceCents" />
        <AmountField name="mileage" />
      </FieldRow>
      <ColorField name="exteriorColor" swatches={EXTERIOR_SWATCHES} />
      <ColorField name="interiorColor" swatches={INTERIOR_SWATCHES} />
      <FieldRow>
        <ChoiceField
          mono
          name="stockNumber"
          label={fieldLabels.stockNumber}
          placeholder={isNew ? vehicleFormText.autoStockNumber : undefined}
          autoCapitalize="characters"
        />
        <DayField name="inStockOn" />
      </FieldRow>
    </>
  );
}

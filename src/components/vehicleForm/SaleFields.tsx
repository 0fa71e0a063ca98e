import { AmountField } from './AmountField';
import { DayField } from './DayField';
import { FieldRow } from './FieldRow';

export function SaleFields() {
  return (
    <FieldRow>
      <AmountField name="soldPriceCents" />
      <DayField name="soldAt" />
    </FieldRow>
  );
}

import { readMoney } from '@lotlight/domain/numbers';
import { VEHICLE_STATUSES, type VehicleStatus } from '@lotlight/domain/vehicle';
import { useController, useFormContext } from 'react-hook-form';
import { editText, fieldLabels } from '../../constants/text/vehicleForm';
import { statusLabels } from '../../constants/text/vehicles';
import type { EditFormValues } from '../../utils/vehicleEdit';
import { ChipRow } from '../ChipRow';
import { FieldFrame } from '../FieldFrame';
import { SaleFields } from '../vehicleForm/SaleFields';

const OPTIONS = VEHICLE_STATUSES.map(value => ({
  value,
  label: statusLabels[value],
}));

export function StatusFields() {
  const { control, getValues, setValue } = useFormContext<EditFormValues>();
  const { field, formState } = useController({ control, name: 'status' });
  const undoesSale =
    formState.defaultValues?.status === 'sold' && field.value !== 'sold';

  const handleChange = (status: VehicleStatus) => {
    const { priceCents, soldPriceCents } = getValues();
    if (
      status === 'sold' &&
      soldPriceCents === '' &&
      readMoney(priceCents).value
    ) {
      setValue('soldPriceCents', priceCents);
    }
    field.onChange(status);
  };

  return (
    <>
      <FieldFrame
        label={fieldLabels.status}
        hint={undoesSale ? editText.undoesSale : undefined}
      >
        <ChipRow
          wrap
          label={fieldLabels.status}
          options={OPTIONS}
          value={field.value}
          onChange={handleChange}
        />
      </FieldFrame>
      {field.value === 'sold' && <SaleFields />}
    </>
  );
}

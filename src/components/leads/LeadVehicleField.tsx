import { vehicleTitle } from '@lotlight/domain/vehicle';
import { useState } from 'react';
import { leadFormText } from '../../constants/text/leads';
import { useListedVehicle, useVehicle } from '../../hooks/useVehicles';
import { SelectField, type SelectFieldProps } from '../SelectField';
import { VehiclePickerSheet } from '../vehicles/VehiclePickerSheet';

export interface LeadVehicleFieldProps {
  vehicleId: string | null;
  onChange: (vehicleId: string | null) => void;
}

export function LeadVehicleField({
  vehicleId,
  onChange,
}: LeadVehicleFieldProps) {
  const [picking, setPicking] = useState(false);
  const field = {
    label: leadFormText.vehicle,
    onPress: () => setPicking(true),
  };
  return (
    <>
      {vehicleId ? (
        <ChosenVehicle {...field} vehicleId={vehicleId} />
      ) : (
        <SelectField
          {...field}
          value={null}
          placeholder={leadFormText.chooseVehicle}
        />
      )}
      <VehiclePickerSheet
        visible={picking}
        clearable={vehicleId !== null}
        onSelect={vehicle => onChange(vehicle?.id ?? null)}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

function ChosenVehicle({
  vehicleId,
  ...field
}: Omit<SelectFieldProps, 'value'> & { vehicleId: string }) {
  const listed = useListedVehicle(vehicleId);
  const vehicle = useVehicle(vehicleId).data ?? listed;
  return (
    <SelectField
      {...field}
      value={vehicle ? vehicleTitle(vehicle) : leadFormText.chosenVehicle}
    />
  );
}

import { VEHICLE_STATUSES } from '@lotlight/domain/vehicle';
import { inventoryText, statusLabels } from '../../constants/text/vehicles';
import { usePermission } from '../../hooks/usePermission';
import type { StatusCounts } from '../../hooks/useStatusCounts';
import { useVehicleCounts } from '../../hooks/useVehicles';
import type { VehicleFilter } from '../../types/vehicles';
import { ChipRow } from '../ChipRow';

export interface StatusChipsProps {
  value: VehicleFilter['status'];
  counts: StatusCounts;
  onChange: (status: VehicleFilter['status']) => void;
}

export function StatusChips({ value, counts, onChange }: StatusChipsProps) {
  const canRestore = usePermission('editVehicles');
  const anyRemoved = Boolean(useVehicleCounts().data?.removed);
  const statuses =
    (canRestore && anyRemoved) || value === 'removed'
      ? ([...VEHICLE_STATUSES, 'removed'] as const)
      : VEHICLE_STATUSES;
  return (
    <ChipRow
      label={inventoryText.statusFilter}
      options={[
        { value: undefined, label: inventoryText.all, count: counts.all },
        ...statuses.map(status => ({
          value: status,
          label: statusLabels[status],
          count: counts[status],
        })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}

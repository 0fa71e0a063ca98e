import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { inventoryText } from '../../constants/text/vehicles';
import type { VehicleFilter } from '../../types/vehicles';
import { StateMessage } from '../StateMessage';

export interface NoVehiclesProps {
  filter: VehicleFilter;
  onFilter: (change: Partial<VehicleFilter>) => void;
  /** Absent for someone who may not add a car. */
  onAdd?: () => void;
}

export function NoVehicles({
  filter: { q: typed, status, age },
  onFilter,
  onAdd,
}: NoVehiclesProps) {
  const q = typed?.trim();
  if (!q && !status && !age) {
    return (
      <StateMessage
        icon={CarFront}
        title={inventoryText.emptyTitle}
        message={
          onAdd ? inventoryText.emptyForEditor : inventoryText.emptyForReader
        }
        action={
          onAdd && { label: inventoryText.add, icon: Plus, onPress: onAdd }
        }
      />
    );
  }
  const canWiden = Boolean(q && (status || age));
  return (
    <StateMessage
      icon={SearchX}
      tone="neutral"
      title={inventoryText.noMatchTitle}
      message={
        q && !canWiden ? inventoryText.noMatch(q) : inventoryText.noneInFilter
      }
      action={{
        label: canWiden ? inventoryText.searchAll : inventoryText.showAll,
        onPress: () =>
          onFilter({
            q: canWiden ? typed : '',
            status: undefined,
            age: undefined,
          }),
      }}
    />
  );
}

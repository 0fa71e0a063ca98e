import { LIMITS } from '@lotlight/domain/limits';
import type { VehicleSummary } from '@lotlight/domain/vehicle';
import { useCallback, useState } from 'react';
import { commonText } from '../../constants/text/common';
import { inventoryText } from '../../constants/text/vehicles';
import { useVehicleSearch } from '../../hooks/useVehicleSearch';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SearchPill } from '../SearchPill';
import { Sheet } from '../Sheet';
import { MoreVehicles } from './MoreVehicles';
import { VehicleRow } from './VehicleRow';

const MOST_ROWS = 20;

interface PickerProps {
  onSelect: (vehicle: VehicleSummary | null) => void;
  onClose: () => void;
  /** Offers "No vehicle", which selects null. */
  clearable?: boolean;
}

export interface VehiclePickerSheetProps extends PickerProps {
  visible: boolean;
}

export function VehiclePickerSheet({
  visible,
  ...picker
}: VehiclePickerSheetProps) {
  return (
    <Sheet
      tall
      visible={visible}
      title={inventoryText.pickerTitle}
      onClose={picker.onClose}
    >
      <Picker {...picker} />
    </Sheet>
  );
}

function Picker({ onSelect, onClose, clearable }: PickerProps) {
  const [q, setQ] = useState('');
  // Cars on sale are suggested; a search finds the others too.
  const search = useVehicleSearch({
    q,
    status: q ? undefined : 'available',
    sort: 'newest',
  });
  const { rows, isComplete } = search;
  const handlePick = useCallback(
    (vehicle: VehicleSummary | null) => {
      onClose();
      onSelect(vehicle);
    },
    [onClose, onSelect],
  );
  return (
    <>
      <SearchPill
        label={inventoryText.search}
        placeholder={inventoryText.searchExample}
        maxLength={LIMITS.searchLength}
        value={q}
        onChangeText={setQ}
      />
      {clearable && (
        <Button
          compact
          variant="secondary"
          label={inventoryText.noVehicle}
          onPress={() => handlePick(null)}
        />
      )}
      {rows.slice(0, MOST_ROWS).map(vehicle => (
        <VehicleRow
          compact
          key={vehicle.id}
          vehicle={vehicle}
          onPress={handlePick}
        />
      ))}
      {rows.length > MOST_ROWS ? (
        <AppText color="textSecondary">{inventoryText.keepTyping}</AppText>
      ) : (
        <MoreVehicles search={search} />
      )}
      {isComplete && rows.length === 0 && (
        <AppText color="textSecondary">
          {q ? commonText.noMatches : inventoryText.noneAvailable}
        </AppText>
      )}
    </>
  );
}

import type { VehicleSummary } from '@lotlight/domain/vehicle';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../components/Button';
import { InventoryBrowser } from '../components/inventory/InventoryBrowser';
import { Screen } from '../components/Screen';
import { SplitView } from '../components/SplitView';
import { StateMessage } from '../components/StateMessage';
import { VehicleDetail } from '../components/vehicleDetail/VehicleDetail';
import { inventoryText } from '../constants/text/vehicles';
import { useIsTablet } from '../hooks/useIsTablet';
import { usePermission } from '../hooks/usePermission';
import { useLot } from '../hooks/useVehicles';
import type { ScreenProps } from '../types/navigation';

export function InventoryScreen({ navigation }: ScreenProps<'Inventory'>) {
  const isTablet = useIsTablet();
  const canAdd = usePermission('editVehicles');
  // An empty lot has its own message and button in place of the list.
  const isEmpty = useLot().data?.cars.length === 0;
  const [selectedId, setSelectedId] = useState<string>();

  const handleAdd = () => navigation.navigate('AddVehicle');
  const handleOpen = useCallback(
    ({ id }: VehicleSummary) => {
      Keyboard.dismiss();
      if (isTablet) {
        setSelectedId(id);
      } else {
        navigation.navigate('VehicleDetail', { vehicleId: id });
      }
    },
    [isTablet, navigation],
  );

  return (
    <Screen
      title={inventoryText.title}
      actions={
        canAdd &&
        !isEmpty && (
          <Button
            compact
            variant="secondary"
            icon={Plus}
            label={inventoryText.add}
            onPress={handleAdd}
          />
        )
      }
    >
      <SplitView
        list={
          <InventoryBrowser
            selectedId={isTablet ? selectedId : undefined}
            onOpen={handleOpen}
            onAdd={canAdd ? handleAdd : undefined}
          />
        }
        detail={
          selectedId ? (
            <VehicleDetail inPane key={selectedId} vehicleId={selectedId} />
          ) : (
            !isEmpty && (
              <StateMessage
                icon={CarFront}
                tone="neutral"
                title={inventoryText.pickTitle}
                message={inventoryText.pickMessage}
              />
            )
          )
        }
      />
    </Screen>
  );
}

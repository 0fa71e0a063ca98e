import { useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import type { ScreenProps } from '../types/navigation';
import type { VehicleFilter } from '../types/vehicles';

type Inventory = ScreenProps<'Inventory'>;

/** What Inventory lists. A link from the dashboard replaces it with an age band. */
export function useInventoryFilter() {
  const navigation = useNavigation<Inventory['navigation']>();
  const age = useRoute<Inventory['route']>().params?.age;
  const [filter, setFilter] = useState<VehicleFilter>({ age, sort: 'newest' });

  useLayoutEffect(() => {
    if (age) {
      setFilter(({ sort }) => ({ age, sort }));
      // Used up, so that the same link works a second time.
      navigation.setParams({ age: undefined });
    }
  }, [age, navigation]);

  const changeFilter = (change: Partial<VehicleFilter>) =>
    setFilter(before => ({ ...before, ...change }));
  return { filter, changeFilter };
}

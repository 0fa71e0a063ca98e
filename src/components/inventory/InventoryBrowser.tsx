import { LIMITS } from '@lotlight/domain/limits';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { inventoryText } from '../../constants/text/vehicles';
import { space } from '../../constants/theme';
import { useInventoryFilter } from '../../hooks/useInventoryFilter';
import { useScannedVin } from '../../hooks/useScannedVin';
import { VinScanner } from '../scanner/VinScanner';
import { SearchPill } from '../SearchPill';
import { InventoryList, type InventoryListProps } from './InventoryList';

export type InventoryBrowserProps = Omit<
  InventoryListProps,
  'filter' | 'onFilter'
>;

/** Holds the search, so that typing leaves the rest of the screen alone. */
export function InventoryBrowser(list: InventoryBrowserProps) {
  const { filter, changeFilter } = useInventoryFilter();
  const [scanning, setScanning] = useState(false);
  const handleSearch = (q: string) => changeFilter({ q });
  const lookUpVin = useScannedVin(list.onOpen);

  const handleScanned = (vin: string) => {
    setScanning(false);
    // Shows the scan's result immediately, however slow the lookup is.
    changeFilter({ q: vin, status: undefined, age: undefined });
    void lookUpVin(vin);
  };

  return (
    <>
      <SearchPill
        label={inventoryText.search}
        placeholder={inventoryText.searchExample}
        maxLength={LIMITS.searchLength}
        value={filter.q ?? ''}
        onChangeText={handleSearch}
        action={{
          icon: ScanLine,
          label: inventoryText.scan,
          onPress: () => setScanning(true),
        }}
        style={styles.search}
      />
      <InventoryList filter={filter} onFilter={changeFilter} {...list} />
      <VinScanner
        visible={scanning}
        onScanned={handleScanned}
        onClose={() => setScanning(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.gutter, marginBottom: space.xs },
});

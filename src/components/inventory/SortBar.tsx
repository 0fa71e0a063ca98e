import { VEHICLE_SORTS, type VehicleSort } from '@lotlight/domain/vehicle';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { inventoryText, sortLabels } from '../../constants/text/vehicles';
import { colors, sizes, space } from '../../constants/theme';
import { AppText } from '../AppText';
import { OptionSheet } from '../OptionSheet';
import { Touchable } from '../Touchable';

const SORT_OPTIONS = VEHICLE_SORTS.map(value => ({
  value,
  label: sortLabels[value],
}));

export interface SortBarProps {
  count: number | undefined;
  sort: VehicleSort;
  onSort: (sort: VehicleSort) => void;
}

export function SortBar({ count, sort, onSort }: SortBarProps) {
  const [picking, setPicking] = useState(false);
  return (
    <View style={styles.bar}>
      <AppText variant="kicker" aria-live="polite">
        {count !== undefined && inventoryText.vehicles(count)}
      </AppText>
      <Touchable
        aria-label={inventoryText.sortedBy(sortLabels[sort])}
        onPress={() => setPicking(true)}
        style={styles.sort}
      >
        <ArrowDownUp size={sizes.iconSmall} color={colors.accent} />
        <AppText variant="label" color="accent">
          {sortLabels[sort]}
        </AppText>
      </Touchable>
      <OptionSheet
        visible={picking}
        title={inventoryText.sort}
        options={SORT_OPTIONS}
        value={sort}
        onSelect={onSort}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  sort: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});

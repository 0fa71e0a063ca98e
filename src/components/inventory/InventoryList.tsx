import type { VehicleSummary } from '@lotlight/domain/vehicle';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ageLabels, inventoryText } from '../../constants/text/vehicles';
import { space } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useStatusCounts } from '../../hooks/useStatusCounts';
import { useRefreshVehicles } from '../../hooks/useVehicles';
import { useVehicleSearch } from '../../hooks/useVehicleSearch';
import { Notice } from '../Notice';
import { PullToRefresh } from '../PullToRefresh';
import { MoreVehicles } from '../vehicles/MoreVehicles';
import { VehicleRow } from '../vehicles/VehicleRow';
import { NoVehicles, type NoVehiclesProps } from './NoVehicles';
import { SortBar } from './SortBar';
import { StatusChips } from './StatusChips';

const SCREENS_AHEAD = 3;
// Otherwise the list follows a row to its place in a new search or order.
const UNANCHORED = { disabled: true };

const idOf = (vehicle: VehicleSummary) => vehicle.id;

export interface InventoryListProps extends NoVehiclesProps {
  selectedId?: string;
  onOpen: (vehicle: VehicleSummary) => void;
}

export function InventoryList({
  filter,
  selectedId,
  onFilter,
  onOpen,
  onAdd,
}: InventoryListProps) {
  const { q, status, age, sort } = filter;
  const search = useVehicleSearch(filter);
  const counts = useStatusCounts(filter);
  const refresh = useRefreshVehicles();
  const paddingBottom = useBottomInset();
  const list = useRef<FlashListRef<VehicleSummary>>(null);
  const isEmpty = search.rows.length === 0;
  const removed = status === 'removed';

  useScrollToTop(list);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [q, status, age, sort]);

  const renderItem = useCallback(
    ({ item }: { item: VehicleSummary }) => (
      <View style={styles.cell}>
        <VehicleRow
          vehicle={item}
          selected={item.id === selectedId}
          removed={removed}
          onPress={onOpen}
        />
      </View>
    ),
    [selectedId, removed, onOpen],
  );

  return (
    <>
      <StatusChips
        value={status}
        counts={counts}
        onChange={chosen => onFilter({ status: chosen })}
      />
      {age && (
        <View style={styles.age}>
          <Notice
            tone="accent"
            message={inventoryText.onLotFor(ageLabels[age])}
            action={{
              label: inventoryText.showAllAges,
              onPress: () => onFilter({ age: undefined }),
            }}
          />
        </View>
      )}
      <FlashList
        ref={list}
        testID="inventory-list"
        data={search.rows}
        keyExtractor={idOf}
        renderItem={renderItem}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={search.loadMore}
        onEndReachedThreshold={SCREENS_AHEAD}
        contentContainerStyle={[styles.rows, { paddingBottom }]}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        ListHeaderComponent={
          isEmpty ? null : (
            <SortBar
              count={
                search.isComplete ? search.rows.length : counts[status ?? 'all']
              }
              sort={sort}
              onSort={chosen => onFilter({ sort: chosen })}
            />
          )
        }
        ListFooterComponent={
          isEmpty && search.isComplete ? (
            <NoVehicles filter={filter} onFilter={onFilter} onAdd={onAdd} />
          ) : (
            <MoreVehicles search={search} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  age: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  rows: { paddingHorizontal: space.gutter },
  cell: { paddingBottom: space.row },
});

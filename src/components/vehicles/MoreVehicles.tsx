import { StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/text/common';
import { inventoryText } from '../../constants/text/vehicles';
import { colors, radii, sizes, space } from '../../constants/theme';
import type { VehicleSearch } from '../../hooks/useVehicleSearch';
import { FailedState } from '../FailedState';
import { Notice } from '../Notice';
import { Skeleton } from '../Skeleton';

const INITIAL_SKELETON_COUNT = 4;

/** The list's footer: a skeleton while rows load, or their error. */
export function MoreVehicles({ search }: { search: VehicleSearch }) {
  const { rows, isComplete, isFetching, error, retry } = search;
  if (isComplete) {
    return null;
  }
  if (error) {
    return rows.length === 0 ? (
      <FailedState error={error} onRetry={retry} />
    ) : (
      <Notice
        tone="amber"
        message={inventoryText.moreFailed}
        action={{ label: commonText.retry, onPress: retry }}
      />
    );
  }
  // An idle skeleton would animate off screen for as long as the list is mounted.
  if (rows.length > 0 && !isFetching) {
    return null;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={commonText.loading}
      style={styles.rows}
    >
      {Array.from(
        { length: rows.length === 0 ? INITIAL_SKELETON_COUNT : 1 },
        (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton
              width={sizes.rowPhoto}
              height={sizes.rowPhoto}
              radius={0}
            />
            <View style={styles.words}>
              <Skeleton width="80%" />
              <Skeleton width="55%" height={space.md} />
              <Skeleton width="40%" height={space.gutter} />
            </View>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.row },
  row: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  words: { flex: 1, justifyContent: 'space-between', padding: space.lg },
});

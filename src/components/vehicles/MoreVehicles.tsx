import { StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/text/common';
import { inventoryText } from '../../constants/text/vehicles';
import { colors, radii, sizes, space } from '../../constants/theme';
import type { VehicleSearch } from '../../hooks/useVehicleSearch';
import { FailedState } from '../FailedState';
import { Notice } from '../Notice';
import { Skeleton } from '../Skeleton';

const SCREENFUL = 4;

/** Stands for the rows that the server has yet to send, or could not. */
export function MoreVehicles({ search }: { search: VehicleSearch }) {
  const { rows, isComplete, error, retry } = search;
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
  return (
    <View
      accessible
      role="progressbar"
      aria-label={commonText.loading}
      style={styles.rows}
    >
      {Array.from({ length: rows.length === 0 ? SCREENFUL : 1 }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.rowPhoto} height={sizes.rowPhoto} radius={0} />
          <View style={styles.words}>
            <Skeleton width="80%" />
            <Skeleton width="55%" height={space.md} />
            <Skeleton width="40%" height={space.gutter} />
          </View>
        </View>
      ))}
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

import { StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/text/common';
import { radii, sizes, space } from '../../constants/theme';
import { Skeleton } from '../Skeleton';

/** A heading over two columns: the shape of both the spec cards and the form. */
export function VehicleSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={commonText.loading}
      style={styles.block}
    >
      <Skeleton width="45%" height={space.section} />
      {[0, 1].map(row => (
        <View key={row} style={styles.row}>
          <Skeleton
            height={sizes.emblem}
            radius={radii.row}
            style={styles.card}
          />
          <Skeleton
            height={sizes.emblem}
            radius={radii.row}
            style={styles.card}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.row },
  row: { flexDirection: 'row', gap: space.row },
  card: { flex: 1 },
});

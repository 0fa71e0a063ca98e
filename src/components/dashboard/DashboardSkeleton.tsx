import { StyleSheet, View } from 'react-native';
import { commonText } from '../../constants/text/common';
import { radii, sizes, space } from '../../constants/theme';
import { Skeleton } from '../Skeleton';
import { Columns } from './Columns';

export function DashboardSkeleton() {
  const tiles = (
    <View style={styles.pair}>
      <Skeleton
        height={sizes.figureTile}
        radius={radii.tile}
        style={styles.tile}
      />
      <Skeleton
        height={sizes.figureTile}
        radius={radii.tile}
        style={styles.tile}
      />
    </View>
  );
  const card = <Skeleton height={sizes.chart} radius={radii.tile} />;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={commonText.loading}
      style={styles.page}
    >
      <Columns gap={space.row} first={tiles} second={tiles} />
      <Columns gap={space.section} first={card} second={card} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.section },
  pair: { flexDirection: 'row', gap: space.row },
  tile: { flex: 1 },
});

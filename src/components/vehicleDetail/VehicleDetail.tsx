import { vehicleTitle } from '@lotlight/domain/vehicle';
import { summaryOf } from '@lotlight/domain/vehicleList';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePermission } from '../../hooks/usePermission';
import { useListedVehicle, useVehicle } from '../../hooks/useVehicles';
import { FailedState } from '../FailedState';
import { PhotoPager } from '../photos/PhotoPager';
import { Skeleton } from '../Skeleton';
import { VehicleActions } from './VehicleActions';
import { VehicleSections } from './VehicleSections';
import { VehicleSkeleton } from './VehicleSkeleton';

const BAR_HEIGHT = sizes.header + space.sm;
/** Over this stretch of scrolling, the floating bar gains a solid ground. */
const BAR_FADE = [space.section, sizes.photoTile];

export interface VehicleDetailProps {
  vehicleId: string;
  /** Beside the list, where the dock leaves the actions no room at the bottom. */
  inPane?: boolean;
}

export function VehicleDetail({ vehicleId, inPane }: VehicleDetailProps) {
  const { data: vehicle, error, refetch } = useVehicle(vehicleId);
  const listed = useListedVehicle(vehicleId);
  const canEdit = usePermission('editVehicles');
  const { top } = useSafeAreaInsets();
  const topInset = inPane ? 0 : top;
  const paddingBottom = useBottomInset();
  const scrolled = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrolled.set(event.contentOffset.y),
  );
  const barGround = useAnimatedStyle(() => ({
    opacity: interpolate(scrolled.get(), BAR_FADE, [0, 1], 'clamp'),
  }));

  const summary = vehicle ? summaryOf(vehicle) : listed;
  if (!summary) {
    return error ? (
      <FailedState error={error} onRetry={refetch} />
    ) : (
      <>
        <Skeleton height="35%" radius={0} style={styles.waitingPhoto} />
        <View style={styles.sections}>
          <VehicleSkeleton />
        </View>
      </>
    );
  }

  const cover = summary.coverPath ? [summary.coverPath] : [];
  return (
    <>
      <Animated.ScrollView
        tabIndex={0}
        onScroll={handleScroll}
        contentContainerStyle={(inPane || !canEdit) && { paddingBottom }}
      >
        <View style={inPane && styles.framed}>
          <PhotoPager
            paths={vehicle?.photoPaths ?? cover}
            title={vehicleTitle(summary)}
            topInset={topInset}
          />
        </View>
        <View style={styles.sections}>
          <VehicleSections summary={summary} />
        </View>
      </Animated.ScrollView>
      <Animated.View
        style={[styles.bar, { height: BAR_HEIGHT + topInset }, barGround]}
      />
      {canEdit && (
        <VehicleActions
          vehicle={summary}
          removed={Boolean(vehicle?.removedAt)}
          compact={inPane}
          style={
            inPane ? styles.barActions : [styles.footer, { paddingBottom }]
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  framed: {
    marginHorizontal: space.gutter,
    overflow: 'hidden',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  waitingPhoto: { marginBottom: space.section },
  sections: {
    gap: space.section,
    paddingHorizontal: space.gutter,
    paddingBottom: space.section,
  },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  barActions: {
    position: 'absolute',
    top: space.row,
    right: space.gutter + space.row,
  },
  footer: {
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.hairline,
  },
});

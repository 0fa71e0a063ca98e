import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { photoText } from '../../constants/text/photos';
import { colors, space } from '../../constants/theme';
import { useDevice } from '../../services/device';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { PagePills } from './PagePills';
import { PhotoViewer } from './PhotoViewer';
import { Slides } from './Slides';
import { VehiclePhoto } from './VehiclePhoto';

const TALLEST_SHARE_OF_WINDOW = 0.48;
const FADE = [colors.clear, colors.page];
/** Keeps the status bar's white text readable on a bright sky. */
const STATUS_BAR_SCRIM = [colors.scrim, colors.clear];

interface PhotoPagerProps {
  paths: readonly string[];
  title: string;
  /** The height of the status bar, if the pager extends under it. */
  topInset?: number;
}

/** A vehicle's photos from edge to edge. A tap opens the zoom viewer. */
export function PhotoPager({ paths, title, topInset = 0 }: PhotoPagerProps) {
  const { Gradient } = useDevice();
  const maxHeight = useWindowDimensions().height * TALLEST_SHARE_OF_WINDOW;
  const [selectedIndex, setIndex] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const count = paths.length;
  const index = Math.min(selectedIndex, count - 1);
  const paging = { paths, index, onIndexChange: setIndex };

  const renderSlide = (path: string, at: number) => (
    <>
      <VehiclePhoto
        path={path}
        size="full"
        priority={at === index ? 'high' : 'low'}
        style={styles.fill}
      />
      {/* Focus returns to the viewer's opener, and must not pull an earlier slide back. */}
      {(at === index || !enlarged) && (
        <Touchable
          aria-label={photoText.enlarge(at, count)}
          onPress={() => setEnlarged(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );

  return (
    <View style={[styles.pager, { maxHeight }]}>
      <View
        style={
          count > 0
            ? styles.photoShape
            : [styles.emptyShape, { marginTop: topInset }]
        }
      />
      <View style={StyleSheet.absoluteFill}>
        {count > 0 ? (
          <Slides {...paging} renderSlide={renderSlide} />
        ) : (
          <VehiclePhoto
            path={null}
            style={[styles.fill, { paddingTop: topInset }]}
          />
        )}
      </View>
      {topInset > 0 && (
        <Gradient
          colors={STATUS_BAR_SCRIM}
          style={[styles.scrim, { height: 2 * topInset }]}
        />
      )}
      <Gradient colors={FADE} style={styles.fade}>
        {count > 1 && <PagePills index={index} count={count} />}
        {count === 0 && <AppText variant="kicker">{photoText.none}</AppText>}
      </Gradient>
      {enlarged && count > 0 && (
        <PhotoViewer
          {...paging}
          title={title}
          onClose={() => setEnlarged(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: 'hidden' },
  // On a view of its own: with `maxHeight`, an aspect ratio would narrow the pager.
  photoShape: { width: '100%', aspectRatio: 6 / 5 },
  emptyShape: { width: '100%', aspectRatio: 8 / 5 },
  fill: { flex: 1 },
  scrim: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
  fade: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: '28%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.md,
    pointerEvents: 'none',
  },
});

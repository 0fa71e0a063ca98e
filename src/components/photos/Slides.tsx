import { useEffect, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useWidth } from '../../hooks/useWidth';

interface SlidesProps extends Pick<
  ScrollViewProps,
  'scrollEnabled' | 'tabIndex'
> {
  paths: readonly string[];
  index: number;
  onIndexChange: (index: number) => void;
  renderSlide: (path: string, index: number) => ReactNode;
}

/** Pages sideways. Only neighbours mount: Android runs five requests a host. */
export function Slides({
  paths,
  index,
  onIndexChange,
  renderSlide,
  ...scrolling
}: SlidesProps) {
  const { width, onLayout } = useWidth();
  const scroller = useRef<ScrollView>(null);
  const shown = useRef({ index, width: 0 });

  const showIndex = () => {
    shown.current = { index, width };
    scroller.current?.scrollTo({ x: index * width, animated: false });
  };

  // A swipe has moved the slides itself; any other change of index has not.
  useEffect(() => {
    if (shown.current.index !== index) {
      showIndex();
    }
  });

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const nearest = Math.round(nativeEvent.contentOffset.x / width);
    const resizing =
      Math.abs(nativeEvent.layoutMeasurement.width - shown.current.width) > 1;
    if (!resizing && nearest !== shown.current.index && paths[nearest]) {
      shown.current.index = nearest;
      onIndexChange(nearest);
    }
  };

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onLayout={onLayout}
      onContentSizeChange={showIndex}
      onScroll={handleScroll}
      style={styles.slides}
      {...scrolling}
    >
      {paths.map((path, at) => (
        // By place: a browser would follow a reordered photo to its new page.
        <View key={at} style={[styles.slide, { width }]}>
          {Math.abs(at - index) <= 1 && renderSlide(path, at)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slides: { flex: 1 },
  slide: { height: '100%', overflow: 'hidden' },
});

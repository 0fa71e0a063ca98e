import {
  Zoomable,
  type ZoomableRef,
} from '@likashefqet/react-native-image-zoom';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { photoText } from '../../constants/text/photos';
import { colors, space } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { FullScreen } from '../FullScreen';
import { IconButton } from '../IconButton';
import { Slides } from './Slides';
import { VehiclePhoto } from './VehiclePhoto';

interface PhotoViewerProps {
  paths: readonly string[];
  title: string;
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Photos on the whole screen. Pinch or double-tap to zoom. */
export function PhotoViewer({
  paths,
  title,
  index,
  onIndexChange,
  onClose,
}: PhotoViewerProps) {
  // A drag on a zoomed photo pans it, and must not turn the page.
  const [zoomed, setZoomed] = useState(false);
  const current = useRef<ZoomableRef>(null);
  useAnnouncement(photoText.position(index, paths.length));

  const handleIndexChange = (next: number) => {
    current.current?.reset();
    setZoomed(false);
    onIndexChange(next);
  };

  const renderSlide = (path: string, at: number) => (
    <Zoomable
      ref={at === index ? current : undefined}
      isDoubleTapEnabled
      onPinchStart={() => setZoomed(true)}
      onDoubleTap={() => setZoomed(true)}
      onResetAnimationEnd={() => setZoomed(false)}
    >
      <VehiclePhoto
        path={path}
        size="full"
        fit="contain"
        style={styles.photo}
      />
    </Zoomable>
  );

  return (
    <FullScreen title={title} onClose={onClose}>
      <Slides
        paths={paths}
        index={index}
        onIndexChange={handleIndexChange}
        renderSlide={renderSlide}
        scrollEnabled={!zoomed}
        tabIndex={0}
      />
      <View style={styles.steps}>
        <IconButton
          icon={ChevronLeft}
          label={photoText.previous}
          variant="raised"
          disabled={index === 0}
          onPress={() => handleIndexChange(index - 1)}
        />
        <AppText variant="mono">
          {photoText.fraction(index, paths.length)}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={photoText.next}
          variant="raised"
          disabled={index === paths.length - 1}
          onPress={() => handleIndexChange(index + 1)}
        />
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: colors.page },
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.section,
    padding: space.gutter,
  },
});

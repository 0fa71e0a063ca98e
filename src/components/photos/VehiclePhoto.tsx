import { thumbnailPath } from '@lotlight/domain/photo';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../constants/theme';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { useDevice, type CachedImageProps } from '../../services/device';
import { CarOutline } from './CarOutline';

interface VehiclePhotoProps extends Pick<CachedImageProps, 'priority' | 'fit'> {
  path: string | null | undefined;
  size?: 'thumbnail' | 'full';
  style?: StyleProp<ViewStyle>;
}

/** A saved photo, or a car's outline. At full size its thumbnail shows first. */
export const VehiclePhoto = memo(function VehiclePhotoView({
  path,
  size = 'thumbnail',
  style,
  ...image
}: VehiclePhotoProps) {
  const { CachedImage } = useDevice();
  const layers = [
    usePhotoSource(path && thumbnailPath(path)),
    usePhotoSource(size === 'full' ? path : null),
  ].filter(source => source !== null);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {layers.length === 0 && <CarOutline />}
      {layers.map(source => (
        // Keyed, so that a recycled row never shows the previous car.
        <CachedImage key={source.uri} {...source} {...image} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.raised },
});

import { LIMITS } from '@lotlight/domain/limits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHOTO_FORMAT } from '../../constants/photoFormat';
import { cameraText } from '../../constants/text/camera';
import { photoText } from '../../constants/text/photos';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSinglePress } from '../../hooks/useSinglePress';
import type { CameraHandle, PhotoFile } from '../../services/device';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { LocalPhoto } from '../photos/LocalPhoto';
import { Touchable } from '../Touchable';
import { CameraStage } from './CameraStage';

interface WalkAroundCameraProps {
  /** How many photos the vehicle has by now. */
  count: number;
  onPhoto: (file: PhotoFile) => void;
  onClose: () => void;
}

/** A camera that stays open from one photo to the next. */
export function WalkAroundCamera({
  count,
  onPhoto,
  onClose,
}: WalkAroundCameraProps) {
  const [camera, setCamera] = useState<CameraHandle | null>(null);
  const [lastPhoto, setLastPhoto] = useState<PhotoFile>();
  const [failed, setFailed] = useState(false);
  const full = count >= LIMITS.photosPerVehicle;
  const tally = full ? photoText.tooMany : photoText.count(count);
  useAnnouncement(lastPhoto && tally);

  const handleTaken = (file: PhotoFile) => {
    setFailed(false);
    setLastPhoto(file);
    onPhoto(file);
  };
  const { handlePress, running } = useSinglePress(() =>
    camera?.takePhoto(PHOTO_FORMAT).then(handleTaken, () => setFailed(true)),
  );

  return (
    <CameraStage
      purpose="photos"
      camera={camera}
      onCamera={setCamera}
      onClose={onClose}
      overlay={running && <View style={styles.blink} />}
    >
      <View style={styles.controls}>
        {failed && <Notice message={cameraText.shotFailed} />}
        <AppText variant="mono" color="textSecondary" style={styles.tally}>
          {tally}
        </AppText>
        <View style={styles.row}>
          <View style={styles.side}>
            {lastPhoto && (
              <LocalPhoto file={lastPhoto} style={styles.lastPhoto} />
            )}
          </View>
          <Touchable
            aria-label={cameraText.shutter}
            disabled={!camera || full || running}
            onPress={handlePress}
            style={styles.shutter}
          >
            <View style={styles.shutterDisc} />
          </Touchable>
          <View style={styles.side}>
            <Button
              compact
              label={cameraText.done}
              onPress={onClose}
              style={styles.done}
            />
          </View>
        </View>
      </View>
    </CameraStage>
  );
}

const styles = StyleSheet.create({
  blink: { flex: 1, backgroundColor: colors.scrim },
  controls: {
    width: '100%',
    maxWidth: sizes.dockWidth,
    alignSelf: 'center',
    gap: space.md,
    padding: space.gutter,
  },
  tally: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1 },
  lastPhoto: {
    width: sizes.header,
    height: sizes.header,
    borderRadius: radii.input,
  },
  shutter: {
    padding: space.xs,
    borderRadius: radii.pill,
    borderWidth: space.xxs,
    borderColor: colors.text,
  },
  shutterDisc: {
    width: sizes.emblem,
    height: sizes.emblem,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  done: { alignSelf: 'flex-end' },
});

import { useEffect, useState } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';
import { useDevice, type PhotoFile } from '../../services/device';

interface LocalPhotoProps {
  file: PhotoFile;
  style: StyleProp<ImageStyle>;
}

/** A photo that is still on the device. */
export function LocalPhoto({ file, style }: LocalPhotoProps) {
  const { photoFiles } = useDevice();
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    // A quick upload may have removed the file already.
    photoFiles.uri(file).then(setUri, () => setUri(undefined));
  }, [photoFiles, file]);

  return uri ? (
    <Image aria-hidden source={{ uri }} resizeMethod="resize" style={style} />
  ) : null;
}

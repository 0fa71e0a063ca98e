import { FileSystem } from 'react-native-file-access';
import {
  launchImageLibrary,
  type Asset,
  type PhotoQuality,
} from 'react-native-image-picker';
import {
  keepChosen,
  type PhotoFormat,
  type PhotoLibrary,
} from '../src/services/device';
import { consume, saveAsPhoto } from './images';
import { createPhotoFile } from './photoFiles';

/** FF D8 FF, in base 64. The picker's own `type` can be wrong. */
const JPEG_START = '/9j/';

async function keep({ uri = '' }: Asset, format: PhotoFormat) {
  const picked = decodeURI(uri.replace('file://', ''));
  if ((await FileSystem.readFileChunk(picked, 0, 3, 'base64')) === JPEG_START) {
    // The picker has resized it. Decoding it again would lose its EXIF rotation on Android.
    return createPhotoFile(path => FileSystem.mv(picked, path));
  }
  const { Images } = await import('react-native-nitro-image');
  return consume(Images.loadFromFileAsync(picked), image =>
    saveAsPhoto(image, format),
  );
}

export const photoLibrary: PhotoLibrary = {
  async pick(limit, format) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      // To the picker, 0 means any number.
      selectionLimit: Math.max(1, limit),
      maxWidth: format.longEdge,
      maxHeight: format.longEdge,
      quality: format.quality as PhotoQuality,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode === 'permission') {
      return { outcome: 'denied' };
    }
    if (errorCode) {
      throw new Error(errorMessage ?? 'The photo library failed');
    }
    return keepChosen(assets, limit, asset => keep(asset, format));
  },
};

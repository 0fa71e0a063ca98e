import { useState } from 'react';
import { PHOTO_FORMAT } from '../constants/photoFormat';
import { photoText } from '../constants/text/photos';
import { useDevice, type PhotoFile } from '../services/device';
import { toast } from '../utils/toast';

export function useLibraryPicker(onPicked: (files: PhotoFile[]) => void) {
  const { photoLibrary } = useDevice();
  const [status, setStatus] = useState<'idle' | 'picking' | 'denied'>('idle');

  async function pick(limit: number) {
    setStatus('picking');
    try {
      const result = await photoLibrary.pick(limit, PHOTO_FORMAT);
      setStatus(result.outcome === 'denied' ? 'denied' : 'idle');
      if (result.outcome === 'picked') {
        onPicked(result.files);
        if (result.unreadable > 0) {
          toast.error(photoText.unreadable(result.unreadable));
        } else if (result.overLimit) {
          toast.info(photoText.tooMany);
        }
      }
    } catch {
      setStatus('idle');
      toast.error(photoText.libraryFailed);
    }
  }

  return { pick, status };
}

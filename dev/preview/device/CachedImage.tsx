import { useEffect, useEffectEvent, useState } from 'react';
import type { CachedImageProps } from '../../../src/services/device';

const requests = new Map<string, Promise<void>>();
const objectUrls = new Map<string, string>();

/** An `img` cannot send headers, so pictures are fetched into object URLs. */
async function download({ uri, headers, priority }: CachedImageProps) {
  try {
    const response = await fetch(uri, {
      headers,
      priority: priority === 'normal' ? 'auto' : priority,
    });
    if (!response.ok) {
      throw new Error(`The picture answered ${response.status}`);
    }
    objectUrls.set(uri, URL.createObjectURL(await response.blob()));
  } catch (error) {
    requests.delete(uri);
    throw error;
  }
}

export async function clearImageCache() {
  objectUrls.forEach(url => URL.revokeObjectURL(url));
  objectUrls.clear();
  requests.clear();
}

export function CachedImage(props: CachedImageProps) {
  const { uri, headers, fit = 'cover', onError } = props;
  const [, setDownloaded] = useState<string>();
  const request = useEffectEvent(() => {
    const pending = requests.get(uri) ?? download(props);
    requests.set(uri, pending);
    return pending;
  });
  const handleError = useEffectEvent(() => onError?.());

  useEffect(() => {
    let wanted = true;
    request().then(
      () => wanted && setDownloaded(objectUrls.get(uri)),
      () => wanted && handleError(),
    );
    return () => {
      wanted = false;
    };
  }, [uri, headers]);

  const source = objectUrls.get(uri);
  return (
    source && (
      <img
        alt=""
        src={source}
        draggable={false}
        style={{ ...FILL, objectFit: fit }}
      />
    )
  );
}

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

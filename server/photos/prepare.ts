import { Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import pLimit from 'p-limit';
import sharp from 'sharp';

export type PhotoSize = 'full' | 'thumb';
export type PreparedPhoto = Record<PhotoSize, Buffer>;

/** Fills a list row's square at three pixels a point. */
const THUMBNAIL_SHORT_EDGE = 384;
const JPEG = { quality: LIMITS.photoQuality * 100 };

// Checked first, so that no upload reaches the SVG or other document loaders.
const PICTURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftypavif)/s;
const HEIC = /^.{4}ftyp(hei|hev|mif1)/s;

// Two photos at a time, on one thread each, leave cores and Node's thread pool
// free for other requests.
sharp.concurrency(1);
sharp.cache(false);
const inTurn = pLimit(2);

async function resize(bytes: Buffer): Promise<PreparedPhoto> {
  const picture = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await picture.metadata();
  if (width * height > LIMITS.photoPixels) {
    throw new Refusal(
      'too_large',
      `The picture is ${width} by ${height} pixels. Use one of at most ${LIMITS.photoPixels / 1e6} megapixels`,
    );
  }
  // sharp writes no EXIF, GPS or other metadata unless asked to.
  const full = await picture
    .autoOrient()
    .resize(LIMITS.photoEdge, LIMITS.photoEdge, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg(JPEG)
    .toBuffer();
  const thumb = await sharp(full)
    .resize(THUMBNAIL_SHORT_EDGE, THUMBNAIL_SHORT_EDGE, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .jpeg(JPEG)
    .toBuffer();
  return { full, thumb };
}

/** Decodes an upload and writes it anew: upright, within size, without metadata. */
export async function preparePhoto(bytes: Buffer): Promise<PreparedPhoto> {
  const opening = bytes.toString('latin1', 0, 12);
  if (!PICTURE.test(opening)) {
    throw new Refusal(
      'invalid',
      HEIC.test(opening)
        ? "HEIC pictures can't be read. Save it as JPEG"
        : "The file isn't a JPEG, PNG, WebP or AVIF picture",
    );
  }
  if (inTurn.pendingCount >= LIMITS.photosWaiting) {
    throw new Refusal(
      'too_many',
      'Too many photos are waiting. Try again soon',
    );
  }
  return inTurn(resize, bytes).catch((error: unknown) => {
    throw error instanceof Refusal
      ? error
      : new Refusal('invalid', 'The picture is damaged or incomplete');
  });
}

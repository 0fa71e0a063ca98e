import type { Result } from '@zxing/library';

/** What a ZXing reader read, or nothing: it reports every miss by throwing. */
export function textOf(read: () => Result): string {
  try {
    return read().getText();
  } catch {
    return '';
  }
}

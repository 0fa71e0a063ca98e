import type { LibraryPick, PhotoFile } from './photos';

/**
 * Keeps what was chosen in a photo library. One bad file loses no other, and
 * they take turns because a decoded photo is tens of megabytes.
 */
export async function keepChosen<Choice>(
  chosen: readonly Choice[],
  limit: number,
  keep: (choice: Choice) => Promise<PhotoFile>,
): Promise<LibraryPick> {
  if (chosen.length === 0) {
    return { outcome: 'cancelled' };
  }
  const files: PhotoFile[] = [];
  let unreadable = 0;
  for (const choice of chosen.slice(0, limit)) {
    try {
      files.push(await keep(choice));
    } catch {
      unreadable++;
    }
  }
  return {
    outcome: 'picked',
    files,
    unreadable,
    overLimit: chosen.length > limit,
  };
}

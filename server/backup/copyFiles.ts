import { copyFile, mkdir, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { ignoreMissing } from '../photos/files';

const sizeOf = async (file: string) =>
  (await stat(file).catch(ignoreMissing))?.size;

/** Copies the files that `to` lacks. A photo is never rewritten, so its size shows if it is whole. */
export async function copyNewFiles(from: string, to: string) {
  await mkdir(to, { recursive: true });
  const entries = await readdir(from, { withFileTypes: true }).catch(
    ignoreMissing,
  );
  for (const entry of entries ?? []) {
    const source = path.join(from, entry.name);
    const target = path.join(to, entry.name);
    if (entry.isDirectory()) {
      await copyNewFiles(source, target);
    } else if ((await sizeOf(source)) !== (await sizeOf(target))) {
      // An upload that fails takes its files back.
      await copyFile(source, target).catch(ignoreMissing);
    }
  }
}

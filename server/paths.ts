import path from 'node:path';

const root = path.dirname(require.resolve('@lotlight/server/package.json'));

/** A file under server/, whether this runs from source or from the build. */
export const serverPath = (...parts: string[]) => path.join(root, ...parts);

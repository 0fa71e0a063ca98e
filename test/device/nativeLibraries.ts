// Doubles of the libraries under native/, built from their typings and source.

/** Path to contents: a picture's first bytes in base 64, or how it was saved. */
export const disk = new Map();
/** Native pictures that nobody has disposed of yet. */
export const liveImages = new Set();

const present = path =>
  disk.get(path) ?? Promise.reject(new Error(`ENOENT: ${path}`));

export const fileAccess = {
  Dirs: { DocumentDir: '/App Data' },
  FileSystem: {
    exists: async path => disk.has(path),
    async mkdir(path) {
      if (disk.has(path)) {
        throw new Error(`EEXIST: ${path}`);
      }
      disk.set(path, 'folder');
    },
    async ls(folder) {
      await present(folder);
      return [...disk.keys()]
        .filter(path => path.startsWith(`${folder}/`))
        .map(path => path.slice(folder.length + 1));
    },
    readFileChunk: async path => present(path),
    async mv(from, to) {
      disk.set(to, await present(from));
      disk.delete(from);
    },
    async unlink(path) {
      await present(path);
      disk.delete(path);
    },
  },
};

export const writeImage = jest.fn(async (path, saved) => {
  disk.set(path, saved);
});

export function disposable(members) {
  const native = { ...members, dispose: () => liveImages.delete(native) };
  liveImages.add(native);
  return native;
}

export const nativeImage = (width, height) =>
  disposable({
    width,
    height,
    resizeAsync: async (...size) => nativeImage(...size),
    saveToFileAsync: (path, format, quality) =>
      writeImage(path, { width, height, format, quality }),
    toRawPixelDataAsync: async () => ({
      width,
      height,
      pixelFormat: 'BGRA',
      buffer: new Uint32Array(width * height).fill(0xff_03_02_01).buffer,
    }),
  });

export const savedAs = file => disk.get(`/App Data/unsent-photos/${file}`);

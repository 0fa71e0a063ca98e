import { LIMITS } from '@lotlight/domain/limits';
import { thumbnailPath } from '@lotlight/domain/photo';
import sharp from 'sharp';
import { serverForTests } from '../../../test/support/testServer';
import { picture, storedFiles, upload } from './pictures';

const server = serverForTests();
let owner, car;

beforeEach(async () => {
  owner = await server.addMember('owner');
  car = await owner.addVehicle();
});

async function stored(source) {
  const { status, body } = await upload(owner, car, await source.toBuffer());
  expect(status).toBe(201);
  const path = body.photoPaths.at(-1);
  const open = async address => sharp((await owner.get(address)).body);
  return { full: await open(path), thumb: await open(thumbnailPath(path)) };
}

test('a sideways phone photo is stored upright at 1600 px, without EXIF or GPS', async () => {
  const { full, thumb } = await stored(
    picture(4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: '51/1 30/1 3230/100' } }),
  );
  const metadata = await full.metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(metadata.exif).toBeUndefined();
  expect(await thumb.metadata()).toMatchObject({ width: 384, height: 512 });
});

test.each(['png', 'webp', 'avif'])(
  'a small transparent %s becomes a JPEG of its size, on white',
  async format => {
    const { full } = await stored(picture(64, 48, '#0000').toFormat(format));
    expect(await full.metadata()).toMatchObject({ format: 'jpeg', width: 64 });
    expect((await full.raw().toBuffer())[0]).toBeGreaterThan(250);
  },
);

test.each([
  ['text', () => 'hello', 400, "isn't a JPEG"],
  ['an empty file', () => '', 400, "isn't a JPEG"],
  [
    'SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    400,
    "isn't a JPEG",
  ],
  ['HEIC', () => '\0\0\0\x18ftypheic\0\0\0\0', 400, 'HEIC'],
  [
    'half a JPEG',
    async () => (await picture(900, 900).toBuffer()).subarray(0, 2000),
    400,
    'incomplete',
  ],
  [
    'too many pixels',
    () => picture(9000, 8000).png().toBuffer(),
    413,
    '9000 by 8000',
  ],
  ['too many bytes', () => Buffer.alloc(LIMITS.photoBytes + 1), 413, '25 MB'],
])('%s is refused by name', async (_kind, bytes, status, cause) => {
  const response = await upload(owner, car, await bytes());
  expect(response.status).toBe(status);
  expect(response.body.message).toContain(cause);
  expect((await owner.get(`/vehicles/${car.id}`)).body.photoPaths).toEqual([]);
});

test('a request without the photo field says what to send', async () => {
  const wrongField = new FormData();
  wrongField.set('image', new Blob([await picture().toBuffer()]), 'car.jpg');
  const multipart = { 'content-type': 'multipart/form-data; boundary=x' };
  const cutOff =
    '--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nab';
  for (const [body, headers] of [
    [wrongField],
    [{ photo: 'x' }],
    ['junk', multipart],
    [cutOff, multipart],
    ['junk', { 'content-type': 'multipart/form-data' }],
  ]) {
    const response = await owner.post(
      `/vehicles/${car.id}/photos`,
      body,
      headers,
    );
    expect(response.status).toBe(400);
    expect(response.body.fields.photo).toContain('multipart');
  }
});

test('parallel uploads stop at 30 and leave no file behind', async () => {
  const bytes = await picture().toBuffer();
  const answers = await Promise.all(
    Array.from({ length: 36 }, () => upload(owner, car, bytes)),
  );
  const refused = answers.filter(answer => answer.status !== 201);
  expect(refused.map(answer => answer.body.message)).toEqual(
    Array(6).fill('A vehicle holds at most 30 photos'),
  );
  expect((await owner.get(`/vehicles/${car.id}`)).body.photoPaths).toHaveLength(
    30,
  );
  expect(await storedFiles(server, car)).toHaveLength(60);
});

test('repeats of one upload make no twin, even at the same moment', async () => {
  const bytes = await picture().toBuffer();
  const answers = await Promise.all(
    Array.from({ length: 5 }, () =>
      upload(owner, car, bytes, { 'idempotency-key': 'front' }),
    ),
  );
  expect(answers.map(({ status, body }) => [status, body.addedPath])).toEqual(
    Array(5).fill([201, ...answers[0].body.photoPaths]),
  );
  expect(await storedFiles(server, car)).toHaveLength(2);
});

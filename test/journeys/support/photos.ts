import sharp from 'sharp';
import { drawCar, VIEW_NAMES } from '../../../dev/seed/pictures';
import { pickFromLibrary, showCamera } from '../../device/browser';
import { labelPicture } from '../../pictures/vinLabel';
import { expect } from './journey';

/** Shows the open scanner a door label, tilted and a little out of focus. */
export async function scanVin(page, vin, shot = {}) {
  const label = await labelPicture(vin, {
    degrees: 12,
    blur: 1,
    down: 0.3,
    ...shot,
  });
  await showCamera(page, label);
}

export async function choosePictures(page, pictures) {
  await page.getByRole('button', { name: 'Add photos' }).click();
  await pickFromLibrary(page, pictures, () =>
    page.getByRole('button', { name: 'Choose from library' }).click(),
  );
}

/** Adds pictures of a car to an empty photo editor. */
export async function addLibraryPhotos(page, count) {
  const pictures = Array.from({ length: count }, (_, index) =>
    drawCar('SUV', 'Blue', VIEW_NAMES[index % VIEW_NAMES.length], index),
  );
  await choosePictures(page, await Promise.all(pictures));
  await expect(page.getByText(`${count} of 30 photos`)).toBeVisible();
}

export const photoTile = (page, position) =>
  page.getByRole('button', { name: new RegExp(`^Photo ${position} of`) });

/** A picture that is told from others by its width, which survives the upload. */
export const pictureOfWidth = (width, height = 300) =>
  sharp({ create: { width, height, channels: 3, background: '#1F5CB8' } })
    .png()
    .toBuffer();

export async function uploadPictures(member, vehicle, pictures) {
  for (const picture of pictures) {
    const form = new FormData();
    form.append('photo', new Blob([await picture]), 'photo');
    await member.post(`/vehicles/${vehicle.id}/photos`, form);
  }
}

/** Waits until the server holds photos of these widths, in this order. */
export function expectSavedWidths(member, vehicle, widths) {
  const widthOf = async path =>
    (
      await sharp((await member.get(path)).body)
        .metadata()
        .catch(() => ({}))
    ).width;
  return expect
    .poll(async () => {
      const { body } = await member.get(`/vehicles/${vehicle.id}`);
      return Promise.all(body.photoPaths.map(widthOf));
    })
    .toEqual(widths);
}

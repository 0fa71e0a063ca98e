import { openedLinks, setDevice, showCamera } from '../device/browser';
import { openVehicle } from './support/inventory';
import {
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
} from './support/journey';
import {
  choosePictures,
  expectSavedWidths,
  photoTile,
  pictureOfWidth,
  uploadPictures,
} from './support/photos';
import {
  advanceTo,
  button,
  decode,
  enterDetails,
  openWizard,
  saveVehicle,
} from './support/wizard';

const UPLOADS = '**/vehicles/*/photos';

const createPictures = (...widths) =>
  Promise.all(widths.map(width => pictureOfWidth(width)));

async function openOnlyVehicle(page) {
  await openTab(page, 'Inventory');
  await openVehicle(page);
}

async function openVehicleAsOwner(page, stack, ...widths) {
  const owner = await stack.addMember('owner');
  const car = await owner.addVehicle();
  await uploadPictures(owner, car, await createPictures(...widths));
  await signIn(page, owner.user);
  await openOnlyVehicle(page);
  return {
    owner,
    car,
    expectSaved: (...saved) => expectSavedWidths(owner, car, saved),
  };
}

const getPhotoControls = page =>
  page.getByRole('button', {
    name: /^(Add photos|Photo 1 of 1|Delete photo 1)$/,
  });

test('Acceptance 7: an owner sees the photo controls', async ({
  page,
  stack,
}) => {
  await openVehicleAsOwner(page, stack, 401);
  await expect(getPhotoControls(page)).toHaveCount(3);
  await expectAccessible(page);
});

test('Acceptance 7: a manager sees the photos but no photo controls', async ({
  page,
  stack,
}) => {
  const owner = await stack.addMember('owner');
  const manager = await stack.addMember('manager', {
    dealership: owner.dealership,
  });
  await uploadPictures(
    owner,
    await owner.addVehicle(),
    await createPictures(401),
  );
  await signIn(page, manager.user);
  await openOnlyVehicle(page);

  const slide = button(page, 'Enlarge photo 1 of 1').locator('..');
  await expect(slide.locator('img').last()).toBeVisible();
  await expect(getPhotoControls(page)).toHaveCount(0);
});

test('photos from the camera and the library arrive in order, at 1600 px at most', async ({
  page,
  stack,
}) => {
  const { expectSaved } = await openVehicleAsOwner(page, stack);
  await button(page, 'Add photos').click();
  await page.getByRole('button', { name: 'Take photos' }).click();
  for (const [index, width] of [3200, 402].entries()) {
    await showCamera(page, await pictureOfWidth(width));
    await button(page, 'Take photo').click();
    await expect(
      page.getByText(`${index + 1} of 30 photos`, { exact: true }),
    ).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'Done').click();

  await choosePictures(page, [
    ...(await createPictures(403, 404)),
    Buffer.from('no picture'),
  ]);
  await expect(page.getByText('One file couldn’t be read')).toBeVisible();
  await expectSaved(1600, 402, 403, 404);
});

test('photos are reordered by dragging or by menu, and deleted @tablet', async ({
  page,
  stack,
}) => {
  const { expectSaved } = await openVehicleAsOwner(page, stack, 401, 402, 403);
  await photoTile(page, 3).hover();
  const { x, y, width } = await photoTile(page, 1).boundingBox();
  await page.mouse.down();
  await expect
    .poll(async () => (await photoTile(page, 3).boundingBox()).width)
    .toBeGreaterThan(width + 2);
  await page.mouse.move(x + width / 2, y + width / 2, { steps: 8 });
  await page.mouse.up();
  await expectSaved(403, 401, 402);

  await photoTile(page, 2).click();
  await button(page, 'Move later').click();
  await expectSaved(403, 402, 401);

  await button(page, 'Delete photo 1').click();
  await button(page, 'Delete').click();
  await expectSaved(402, 401);
  await expect(page.getByText('2 of 30 photos')).toBeVisible();
});

test('a photo that fails after three retries outlives a restart, and a tap puts it in its place', async ({
  page,
  stack,
}) => {
  const { expectSaved } = await openVehicleAsOwner(page, stack);
  const keys = [];
  await page.route(
    UPLOADS,
    route => {
      keys.push(route.request().headers()['idempotency-key']);
      return route.abort();
    },
    { times: 4 },
  );
  await choosePictures(page, await createPictures(401, 402));
  await expect(page.getByText('failed – tap to retry')).toBeVisible({
    timeout: 40_000,
  });
  expect(keys).toEqual(Array(4).fill(keys[0]));
  await expectSaved(402);

  await page.reload();
  await openOnlyVehicle(page);
  await page.getByText('failed – tap to retry').click();
  await expectSaved(401, 402);
});

test('uploads go on after leaving the screen', async ({ page, stack }) => {
  const { expectSaved } = await openVehicleAsOwner(page, stack);
  let releaseUploads;
  const released = new Promise(resolve => {
    releaseUploads = resolve;
  });
  await page.route(UPLOADS, route => released.then(() => route.continue()));
  await choosePictures(page, await createPictures(401, 402));
  await expect(photoTile(page, 1)).toContainText('%');
  await expect(photoTile(page, 2)).toContainText('Waiting');
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  releaseUploads();
  await expectSaved(401, 402);
});

test('the wizard’s photos outlive a restart and go up once the car is saved', async ({
  page,
  stack,
}) => {
  const owner = await stack.addMember('owner');
  await signIn(page, owner.user);
  await openWizard(page);
  await decode(page, '1C4RDJDG2KC812376');
  await page
    .getByRole('radio', { name: /Durango/ })
    .first()
    .click();
  await enterDetails(page);
  await advanceTo(page, 'Add photos');
  await choosePictures(page, await createPictures(401, 402));
  await photoTile(page, 2).click();
  await button(page, 'Make it the cover').click();
  await expect(button(page, 'Delete this photo')).toHaveCount(0);

  await page.reload();
  await openWizard(page);
  await expect(photoTile(page, 2).locator('img')).toBeAttached();
  await saveVehicle(page);
  await expect(page.getByRole('heading', { name: 'History' })).toBeAttached();
  const [car] = (await owner.get('/vehicles')).body.items;
  await expectSavedWidths(owner, car, [402, 401]);
});

test('the viewer zooms and pages, and the pager follows it', async ({
  page,
  stack,
}) => {
  await openVehicleAsOwner(page, stack, 401, 402, 403);
  await button(page, 'Enlarge photo 1 of 3').click();
  const viewer = page.getByRole('dialog', { name: '2016 Honda CR-V' });
  await expect(button(page, 'Previous photo')).toBeDisabled();
  const photo = viewer.locator('img').first();
  const { width } = await photo.boundingBox();
  await expect(async () => {
    await viewer.dblclick({ delay: 40 });
    await expect
      .poll(async () => (await photo.boundingBox()).width, { timeout: 3000 })
      .toBeGreaterThan(2 * width);
  }).toPass();

  await button(page, 'Next photo').click();
  await expect(viewer.getByText('2 / 3')).toBeVisible();
  await expectAccessible(page);
  await button(viewer, 'Close').click();
  await expect(button(page, 'Enlarge photo 2 of 3')).toBeInViewport({
    ratio: 0.9,
  });
});

test('a denied camera says why it is needed and links to the settings', async ({
  page,
  stack,
}) => {
  await openVehicleAsOwner(page, stack);
  await setDevice(page, { cameraAllowed: false });
  await button(page, 'Add photos').click();
  await page.getByRole('button', { name: 'Take photos' }).click();
  await expect(
    page.getByText('needs the camera to photograph vehicles'),
  ).toBeVisible();
  await button(page, 'Open settings').click();
  expect(await openedLinks(page)).toEqual(['app-settings:']);
});

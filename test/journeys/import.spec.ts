import { text } from 'node:stream/consumers';
import sharp from 'sharp';
import { vinEnding } from '../support/cars';
import {
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
} from './support/journey';
import { openOffice } from './support/office';

const STOCK_LIST = `Harbor Motors: vehicles in stock

Stock #,VIN,Year,Make,Model,Odometer,Cost,Retail,Internet Price,Age
0042,1C4RDJDG2KC812376,2019,DODGE,DURANGO,"48,208",15000,"$21,000.00","$19,500.00",40
0043,HULL5512B898,1998,LAKE CRAFT,PONTOON,NULL,900,0,0,12
0044,${vinEnding(7)},2019,DODGE,DURANGO,7560 km,15000,30000,0,3`;

const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });
const press = (page, name) => page.getByRole('button', { name }).click();
const openPage = (page, name) =>
  page.getByRole('link', { name, exact: true }).click();

async function chooseFile(page, content) {
  await openPage(page, 'Import');
  await page.waitForLoadState();
  await page.getByLabel('Drop a stock file').setInputFiles({
    name: 'stock.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

let owner;

test.beforeEach(async ({ page, stack }) => {
  owner = await stack.addMember('owner');
  await openOffice(page, owner.user);
});

test('an owner imports a file in the office and finds one of its cars in the app @tablet', async ({
  page,
}) => {
  await chooseFile(page, STOCK_LIST);
  await expect(
    page.getByRole('row', { name: /2019 Dodge Durango \$19,500 48,208/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('row', { name: /Pontoon No price/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('row', { name: /^6 Odometer: "7560 km" is in kilometers/ }),
  ).toBeVisible();
  await expectAccessible(page);
  expect((await owner.get('/vehicles')).body.items).toEqual([]);

  await page.getByLabel("The file's mileage unit").selectOption('Miles');
  await press(page, 'Update the preview');
  await press(page, 'Import 3 cars');
  await expect(heading(page, 'Import finished')).toBeVisible();
  await expect(page.getByText('kept as the chassis number')).toBeVisible();
  await expectAccessible(page);

  await signIn(page, owner.user);
  await openTab(page, 'Inventory');
  await page
    .getByRole('searchbox', { name: 'Search inventory' })
    .fill('812376');
  await expect(
    page.getByTestId('vehicle-row').filter({ visible: true }),
  ).toHaveText([/2019 Dodge Durango.*\$19,500/]);
});

test('the columns of a file without a header are chosen once, and remembered', async ({
  page,
}) => {
  const headerless = price =>
    `U,${vinEnding(1)},DODGE,2019,48208,15000,${price}`;
  await chooseFile(page, headerless(19_500));
  await expect(page.getByLabel('Column 2')).toHaveValue('vin');
  await expectAccessible(page);
  await page.getByLabel('Column 5').selectOption('Mileage');
  await page.getByLabel('Column 7').selectOption('Price');
  await press(page, 'Show the preview');
  await press(page, 'Import 1 car');
  await expect(heading(page, 'Import finished')).toBeVisible();

  await chooseFile(page, headerless(18_900));
  await expect(heading(page, 'Cars to change')).toBeVisible();
  await expect(
    page.getByRole('row', { name: /\$19,500 \$18,900 48,208/ }),
  ).toBeVisible();
});

test('a file that cannot be read says why', async ({ page }) => {
  await chooseFile(page, '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('The file is a PDF');
  await expectAccessible(page);
});

test('pictures go to the cars that they are named after, in order, and only once', async ({
  page,
}) => {
  const car = await owner.addVehicle({ stockNumber: 'A-7', vin: vinEnding(1) });
  const picture = async (name, width) => ({
    name,
    mimeType: 'image/jpeg',
    buffer: await sharp({
      create: { width, height: 9, channels: 3, background: 'teal' },
    })
      .jpeg()
      .toBuffer(),
  });
  await openPage(page, 'Import');
  await expect(heading(page, 'No imports yet')).toBeVisible();
  await expectAccessible(page);

  await page
    .getByLabel('Drop pictures')
    .setInputFiles([
      await picture('a-7_10.jpg', 30),
      await picture('A-7_2.jpg', 20),
      await picture('A-7_2 (copy).jpg', 20),
      await picture(`${car.vin}.jpg`, 10),
      await picture('IMG_0001.jpg', 40),
    ]);

  await expect(page.getByText('3 of 5 added. 1 already there.')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    'IMG_0001.jpg: No car has this VIN or stock number',
  );
  const { photoPaths } = (await owner.get(`/vehicles/${car.id}`)).body;
  const widthOf = async path =>
    (await sharp((await owner.get(path)).body).metadata()).width;
  expect(await Promise.all(photoPaths.map(widthOf))).toEqual([10, 20, 30]);
});

test('an export is downloaded and recorded in the access log', async ({
  page,
}) => {
  await owner.addLead();
  await openPage(page, 'Export');
  await expect(heading(page, 'Export')).toBeVisible();
  await expectAccessible(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download leads'),
  ]);
  expect(download.suggestedFilename()).toMatch(
    /^lotlight-leads-[\d-]{10}\.csv$/,
  );
  expect(await text(await download.createReadStream())).toContain(
    'Dana Whitlock',
  );

  await openPage(page, 'Access log');
  await expect(page.getByText('Exported leads')).toBeVisible();
});

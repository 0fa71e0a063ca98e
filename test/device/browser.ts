import { expect, type Page } from '@playwright/test';
import type { DeviceSwitches } from '../../dev/preview/device/switches';

/** Every link that the app has opened, oldest first. */
export function openedLinks(page: Page) {
  return page.evaluate(() => window.previewDevice.openedLinks);
}

/** Changes how the stand-in device behaves until the page reloads. */
export function setDevice(page: Page, switches: Partial<DeviceSwitches>) {
  return page.evaluate(
    changed => Object.assign(window.previewDevice, changed),
    switches,
  );
}

function asFile(buffer: Buffer, index = 0) {
  return { name: `picture-${index}`, mimeType: 'image/png', buffer };
}

/** Puts a picture in front of the open camera. */
export async function showCamera(page: Page, picture: Buffer) {
  const chooser = page.getByLabel('Show the camera a picture');
  const element = await chooser.elementHandle();
  await chooser.setInputFiles(asFile(picture));
  // The stand-in empties its chooser once the picture is in view.
  await expect.poll(() => element.evaluate(input => input.value)).toBe('');
}

/** Answers the photo library, which `open` opens, with these pictures. */
export async function pickFromLibrary(
  page: Page,
  pictures: Buffer[],
  open: () => Promise<unknown>,
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    open(),
  ]);
  await chooser.setFiles(pictures.map(asFile));
}

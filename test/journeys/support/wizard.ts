import { expect } from './journey';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const field = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

export const openWizard = page => button(page, 'New vehicle').click();

export async function decode(page, vin) {
  await field(page, 'VIN').fill(vin);
  await button(page, 'Decode').click();
}

async function nextUntil(page, locator) {
  const progress = page.getByRole('progressbar', { name: 'Progress' });
  while (!(await locator.isVisible())) {
    const step = await progress.getAttribute('aria-valuenow');
    await button(page, 'Next').click();
    await expect(progress).not.toHaveAttribute('aria-valuenow', step);
  }
}

export const advanceTo = (page, title) =>
  nextUntil(page, page.getByRole('heading', { name: title }));

export async function enterDetails(page, values = {}) {
  await advanceTo(page, 'Price and details');
  const typed = { Price: '$20,000', Mileage: '48,208', ...values };
  for (const [label, text] of Object.entries(typed)) {
    await field(page, label).fill(text);
  }
}

export async function saveVehicle(page) {
  await nextUntil(page, button(page, 'Save vehicle'));
  await button(page, 'Save vehicle').click();
}

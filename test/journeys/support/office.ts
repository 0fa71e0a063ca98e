export async function openOffice(page, { email, password }) {
  await page.goto('/office');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export const follow = (page, name) =>
  page.getByRole('link', { name, exact: true }).click();

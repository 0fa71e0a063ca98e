import { openTab, signIn } from './journey';

export const leadRows = page =>
  page.getByTestId('lead-row').filter({ visible: true });

export const timelineOf = page =>
  page.getByRole('list', { name: 'Activity' }).getByRole('listitem');

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export async function openLeads(page, member) {
  await signIn(page, member.user);
  await openTab(page, 'Leads');
}

export const openLead = (page, buyerName) =>
  leadRows(page).filter({ hasText: buyerName }).click();

/** On a tablet the list never left. */
export async function returnToList(page) {
  if (await button(page, 'Back').isVisible()) {
    await button(page, 'Back').click();
  }
}

import { eventually } from '../../support/eventually';
import { expect } from './journey';

export const expectDashboard = page =>
  expect(page.getByRole('group', { name: /^New leads/ })).toBeVisible();

/** The code in the newest mail to this user. */
export const mailedCode = ({ mailbox }, { email }) =>
  eventually(
    () =>
      mailbox.messages
        .findLast(({ to }) => to === email)
        .text.match(/\d{4} ?\d{4}/)[0],
  );

/** An owner at Harbor Motors who also sells at Summit Auto. */
export async function addUserOfTwo(stack) {
  const harbor = await stack.addMember('owner');
  const summit = await stack.addMember('sales', {
    user: harbor.user,
    dealership: await stack.addDealership({ name: 'Summit Auto' }),
  });
  return { user: harbor.user, harbor, summit };
}

export const tap = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

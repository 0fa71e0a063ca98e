import type { Routes } from '../../http/routes';
import { html } from '../html';
import { icon } from '../icons';
import { signOutButton } from '../layout';
import { sendPlainPage } from '../page';
import { disc, rowList } from '../parts';
import { zoneName } from '../times';

export const homePage: Routes = async app => {
  app.get('/', { config: { access: 'office' } }, ({ owner }, reply) => {
    const choices = owner.memberships.map(({ dealership }) => ({
      href: `/office/${dealership.id}/staff`,
      leading: disc('accent', icon('building')),
      title: dealership.name,
      detail: `${zoneName(dealership.timeZone)} · ${dealership.currency}`,
    }));
    const [first, second] = choices;
    return first && !second
      ? reply.redirect(first.href, 303)
      : sendPlainPage(reply, {
          title: 'Choose a dealership',
          lead: `Signed in as ${owner.user.email}`,
          body: html`${rowList(choices)} ${signOutButton(reply)}`,
        });
  });
};

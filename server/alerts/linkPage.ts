import { z } from 'zod';
import { APP_SCHEME } from '@lotlight/domain/account';
import { idSchema } from '@lotlight/domain/fields';
import { idParams, type Routes } from '../http/routes';
import { sendErrorPage } from '../office/errorPage';
import { html } from '../office/html';
import { sendPlainPage } from '../office/page';

/** Mail programs drop links to an app, so an alert links here, and this page to the app. */
export const alertLinkRoutes: Routes = async app => {
  app.get(
    '/open/leads/:id',
    {
      config: { access: 'public' },
      errorHandler: sendErrorPage,
      schema: {
        hide: true,
        params: idParams,
        querystring: z.object({ dealership: idSchema }),
      },
    },
    ({ params, query }, reply) =>
      sendPlainPage(reply, {
        title: 'A buyer is waiting',
        lead: 'Leads open in the Lotlight app on your phone or tablet.',
        body: html`<a
          class="button primary"
          href="${APP_SCHEME}://leads/${params.id}?dealership=${query.dealership}"
          >Open in Lotlight</a
        >`,
      }),
  );
};

import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import { notFound } from '@lotlight/domain/errors';
import { exportPages } from '../export/pages';
import type { Routes } from '../http/routes';
import { importPages } from '../import/pages/routes';
import { assetRoutes } from './assets';
import { cookieOptions } from './cookies';
import { refuseForgedPosts } from './csrf';
import { sendErrorPage } from './errorPage';
import { accessLogPage } from './pages/accessLog';
import { dealershipPages } from './pages/dealership';
import { googlePages } from './pages/google';
import { homePage } from './pages/home';
import { invitationPages } from './pages/invitation';
import { leadAddressPage } from './pages/leadAddress';
import { recoveryPages } from './pages/recovery';
import { signInPages } from './pages/signIn';
import { staffPage } from './pages/staff';
import { staffMemberPages } from './pages/staffMember';
import { admitOwnersOnly } from './session';

/** Under /office. */
const ENTRANCE: Routes[] = [
  assetRoutes,
  homePage,
  signInPages,
  googlePages,
  recoveryPages,
  invitationPages,
];

/** Under /office/:dealershipId. */
const PAGES: Routes[] = [
  staffPage,
  staffMemberPages,
  dealershipPages,
  leadAddressPage,
  accessLogPage,
  importPages,
  exportPages,
];

export const officeRoutes: Routes = async (root, context) => {
  root.register(
    async app => {
      await app.register(cookie, {
        parseOptions: cookieOptions(context.settings),
      });
      await app.register(formBody);
      await refuseForgedPosts(app, context.settings);
      admitOwnersOnly(app, context.db);
      app.decorateRequest('refusal');
      app.setErrorHandler(sendErrorPage);
      app.setNotFoundHandler(() => {
        throw notFound('Page');
      });

      for (const routes of ENTRANCE) {
        app.register(routes, context);
      }
      for (const routes of PAGES) {
        app.register(routes, { ...context, prefix: '/:dealershipId' });
      }
    },
    { prefix: '/office' },
  );
};

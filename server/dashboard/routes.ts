import { todayIn } from '@lotlight/domain/calendar';
import {
  dashboardQuerySchema,
  dashboardSchema,
} from '@lotlight/domain/dashboard';
import type { Routes } from '../http/routes';
import { sendJson } from '../http/sendJson';
import { readDashboard } from './read';

export const dashboardRoutes: Routes = async (app, { read }) => {
  app.get(
    '/dashboard',
    {
      config: { access: 'viewDashboard' },
      schema: {
        summary: "Read a period's figures, in the dealership's time zone",
        querystring: dashboardQuerySchema,
        response: { 200: dashboardSchema },
      },
    },
    async ({ member, query }, reply) => {
      const today = todayIn(member.timeZone);
      const json = await readDashboard(read, member, query.period, today);
      return sendJson(reply, json);
    },
  );
};

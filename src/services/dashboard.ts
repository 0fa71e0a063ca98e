import type { Dashboard, Period } from '@lotlight/domain/dashboard';
import type { Api } from './http/api';

/** Recent activity names buyers, so a dashboard read from the device lacks it. */
export type DashboardFigures = Omit<Dashboard, 'recentActivity'> & {
  recentActivity: Dashboard['recentActivity'] | null;
};

export const getDashboard = (api: Api, period: Period, signal: AbortSignal) =>
  api.get<DashboardFigures>('/dashboard', { params: { period }, signal });

import { z } from 'zod';
import { shiftDay } from './calendar';
import { daySchema, queryParam } from './fields';
import { leadActivitySchema } from './lead';
import { ageBandSchema } from './vehicle';

export const PERIODS = ['today', '7d', '30d'] as const;
export type Period = (typeof PERIODS)[number];

/** Calendar days in the dealership's time zone, ending with today. */
export const PERIOD_DAYS: Record<Period, number> = {
  today: 1,
  '7d': 7,
  '30d': 30,
};

/** A period's days, oldest first. */
export const periodDays = (period: Period, today: string) =>
  Array.from({ length: PERIOD_DAYS[period] }, (_, index) =>
    shiftDay(today, index + 1 - PERIOD_DAYS[period]),
  );

export const RECENT_ACTIVITIES = 10;

export const dashboardQuerySchema = z.object({
  period: queryParam(z.enum(PERIODS).default('today')),
});

export const dashboardSchema = z.object({
  newLeads: z.int(),
  vehiclesAdded: z.int(),
  vehiclesSold: z.int(),
  soldValueCents: z.int(),
  /** Every day of the period, oldest first. */
  salesPerDay: z.array(z.object({ date: daySchema, count: z.int() })),
  /** Empty for someone who may not work leads. */
  recentActivity: z.array(leadActivitySchema.extend({ buyerName: z.string() })),
  /** All four bands, youngest first. */
  stockByAge: z.array(
    z.object({ band: ageBandSchema, count: z.int(), valueCents: z.int() }),
  ),
  /** Over the period's answered leads; null when there are none. */
  medianResponseSeconds: z.int().nullable(),
  leadsWaiting: z.int(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

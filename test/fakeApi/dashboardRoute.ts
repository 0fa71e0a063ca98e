import { dayOf } from '@lotlight/domain/calendar';
import {
  dashboardQuerySchema,
  periodDays,
  RECENT_ACTIVITIES,
} from '@lotlight/domain/dashboard';
import { AGE_BANDS } from '@lotlight/domain/vehicle';
import { route } from './routing';
import { carsMatching } from './vehicleRoutes';

const total = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

function medianResponseSeconds(leads) {
  const waits = leads
    .filter(lead => lead.firstResponseAt)
    .map(
      lead =>
        (Date.parse(lead.firstResponseAt) - Date.parse(lead.createdAt)) / 1000,
    )
    .sort((a, b) => a - b);
  const middle = (waits.length - 1) / 2;
  return waits.length > 0
    ? Math.round((waits[Math.floor(middle)] + waits[Math.ceil(middle)]) / 2)
    : null;
}

export const dashboardRoute = route(
  'GET /dashboard',
  { access: 'viewDashboard', input: dashboardQuerySchema },
  (call, { period }) => {
    const { today, dealership, permissions } = call;
    const lot = permissions.workLeads
      ? call.lot
      : { leads: [], activities: [] };
    const days = periodDays(period, today);
    const dated = (rows, field, among = days) =>
      rows.filter(
        row =>
          row[field] && among.includes(dayOf(row[field], dealership.timeZone)),
      );
    const cars = carsMatching(call, {});
    const sold = dated(cars, 'soldAt');
    const leads = dated(lot.leads, 'createdAt');
    return {
      newLeads: leads.length,
      vehiclesAdded: dated(cars, 'createdAt').length,
      vehiclesSold: sold.length,
      soldValueCents: total(sold, 'soldPriceCents'),
      salesPerDay: days.map(date => ({
        date,
        count: dated(sold, 'soldAt', [date]).length,
      })),
      recentActivity: lot.activities
        .slice(0, RECENT_ACTIVITIES)
        .map(activity => ({
          ...activity,
          buyerName: lot.leads.find(({ id }) => id === activity.leadId)
            .buyerName,
        })),
      stockByAge: AGE_BANDS.map(band => {
        const aged = carsMatching(call, { age: band });
        return {
          band,
          count: aged.length,
          valueCents: total(aged, 'priceCents'),
        };
      }),
      medianResponseSeconds: medianResponseSeconds(leads),
      leadsWaiting: lot.leads.filter(lead => lead.waitingSince).length,
    };
  },
);

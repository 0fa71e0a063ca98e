import type { Period } from '@lotlight/domain/dashboard';
import { groupDigits } from '@lotlight/domain/numbers';
import type { AgeBand } from '@lotlight/domain/vehicle';

const periods: Record<Period, string> = {
  today: 'Today',
  '7d': '7 days',
  '30d': '30 days',
};

const ageBands: Record<AgeBand, string> = {
  '0-30': '0–30 days',
  '31-60': '31–60 days',
  '61-90': '61–90 days',
  'over-90': 'Over 90 days',
};

export const dashboardText = {
  title: 'Dashboard',
  period: 'Period',
  periods,
  asOf: (time: string) => `These figures are from ${time}.`,

  newLeads: 'New leads',
  vehiclesAdded: 'Vehicles added',
  vehiclesSold: 'Vehicles sold',
  soldValue: 'Sold value',

  leadsWaiting: 'Leads waiting',
  leadsWaitingDetail: (count: number) =>
    count ? 'Buyers who need an answer' : 'Everyone has an answer',
  responseTime: 'First response',
  responseTimeDetail: 'Median for this period',
  noResponses: 'None answered in this period',

  salesPerDay: 'Sales per day',
  sold: 'Sold',
  salesTotal: (sold: number, days: number) =>
    `${groupDigits(sold)} sold in ${days} days`,
  salesOn: (day: string, sold: number) => `${sold} on ${day}`,

  stockByAge: 'Stock by age',
  stockValue: (value: string) => `${value} in stock`,
  ageBands,
  vehicles: (count: number) =>
    `${groupDigits(count)} ${count === 1 ? 'vehicle' : 'vehicles'}`,

  recentActivity: 'Recent activity',
  noActivity: 'No lead activity yet',
  noActivityDetail: 'Inquiries, calls and notes will show here.',
  activityNotKept: 'Back when you’re online',
  activityNotKeptDetail: 'Buyers’ details are never stored on this device.',
} as const;

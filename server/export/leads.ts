import type { Db } from '../db/connect';
import { defineSheet } from './sheet';

const load = (db: Db, dealershipId: string, ids: string[]) =>
  db
    .selectFrom('leads')
    .leftJoin('vehicles as car', 'car.id', 'leads.vehicleId')
    .leftJoin('users', 'users.id', 'leads.assigneeId')
    .selectAll('leads')
    .select(['car.year', 'car.make', 'car.model', 'car.vin', 'car.stockNumber'])
    .select('users.displayName as assignee')
    .where('leads.dealershipId', '=', dealershipId)
    .where('leads.id', 'in', ids)
    .execute();

export const leadsCsv = defineSheet<Awaited<ReturnType<typeof load>>[number]>({
  columns({ timeZone }) {
    // Swedish writes 2026-01-31 14:05, which Excel reads as a time everywhere.
    const { format } = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const local = (instant: string | null) =>
      instant && format(new Date(instant));
    return [
      ['Received', lead => local(lead.createdAt)],
      ['Status', lead => lead.status],
      ['Buyer', lead => lead.buyerName],
      ['Phone', lead => lead.buyerPhone],
      ['Email', lead => lead.buyerEmail],
      ['Source', lead => lead.source],
      [
        'Vehicle',
        lead =>
          [lead.year, lead.make, lead.model].join(' ').trim() ||
          lead.wantedVehicle,
      ],
      ['Stock number', lead => lead.stockNumber],
      ['VIN', lead => lead.vin],
      ['Trade-in', lead => lead.tradeIn],
      ['Assigned to', lead => lead.assignee],
      ['First response', lead => local(lead.firstResponseAt)],
      ['Follow up on', lead => lead.followUpOn],
      ['Message', lead => lead.message],
      ['Other details', lead => lead.details],
    ];
  },
  list: (db, dealershipId) =>
    db
      .selectFrom('leads')
      .select('id')
      .where('dealershipId', '=', dealershipId)
      .orderBy('createdAt', 'desc')
      .execute(),
  load,
});

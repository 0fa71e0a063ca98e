import { sql } from 'kysely';
import { z } from 'zod';
import { notFound } from '@lotlight/domain/errors';
import type { VehicleEvent } from '@lotlight/domain/vehicle';
import { isoText, jsonObject } from '../db/json';
import { oneMoreThan, pageFrom } from '../db/pages';
import { prepared } from '../db/prepared';
import type { Read } from '../db/reader';
import { pageJson, readCursor, type PageRow } from '../http/cursor';

const EVENT = jsonObject<VehicleEvent>({
  id: 'listed.id::text',
  type: 'listed.type',
  fromStatus: 'listed.from_status',
  toStatus: 'listed.to_status',
  fromValue: 'listed.from_value',
  toValue: 'listed.to_value',
  soldPriceCents: 'listed.sold_price_cents',
  soldAt: isoText('listed.sold_at'),
  fields: 'listed.fields',
  imported: 'listed.imported',
  userId: 'listed.user_id',
  userName: '(select display_name from users where id = listed.user_id)',
  at: isoText('listed.at'),
});

const positionSchema = z.int();

const historyQuery = prepared<
  { dealershipId: string; id: string; before: number; limit: number },
  PageRow
>(param => {
  const order = sql`id desc`;
  const wanted = oneMoreThan(param('limit'));
  const events = sql`
    select * from vehicle_events where vehicle_id = car.id and id < ${param('before')}
    order by ${order} limit ${wanted}`;
  return sql`
    select page.* from vehicles car,
      lateral (${pageFrom(events, { order, wanted, item: EVENT, position: sql`id` })}) page
    where car.dealership_id = ${param('dealershipId')} and car.id = ${param('id')}`;
});

export async function readHistory(
  read: Read,
  car: { dealershipId: string; id: string },
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const before = cursor
    ? readCursor(positionSchema, cursor)
    : Number.MAX_SAFE_INTEGER;
  const [page] = await read(historyQuery({ ...car, before, limit }));
  if (!page) {
    throw notFound('Vehicle');
  }
  return pageJson(page);
}

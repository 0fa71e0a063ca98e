import { sql } from 'kysely';
import { z } from 'zod';
import { notFound } from '@lotlight/domain/errors';
import type { VehicleEvent } from '@lotlight/domain/vehicle';
import { isoText, jsonObject } from '../db/json';
import { prepared } from '../db/prepared';
import type { Read } from '../db/reader';
import { pageJson, readCursor, type PageRow } from '../http/cursor';

const EVENT = jsonObject<VehicleEvent>({
  id: 'e.id::text',
  type: 'e.type',
  fromStatus: 'e.from_status',
  toStatus: 'e.to_status',
  fromValue: 'e.from_value',
  toValue: 'e.to_value',
  soldPriceCents: 'e.sold_price_cents',
  soldAt: isoText('e.sold_at'),
  fields: 'e.fields',
  imported: 'e.imported',
  userId: 'e.user_id',
  userName: '(select display_name from users where id = e.user_id)',
  at: isoText('e.at'),
});

const positionSchema = z.int();

const historyQuery = prepared<
  { dealershipId: string; id: string; before: number; limit: number },
  PageRow
>(param => {
  const limit = sql`${param('limit')}::integer`;
  return sql`
    select page.* from vehicles car, lateral (
      select string_agg(${EVENT}::text, ',') filter (where place <= ${limit}) as items,
        case when count(*) > ${limit} then min(id) filter (where place = ${limit})::text end as position
      from (
        select *, row_number() over (order by id desc) as place from vehicle_events
        where vehicle_id = car.id and id < ${param('before')}
        order by id desc limit ${limit} + 1
      ) e
    ) page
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

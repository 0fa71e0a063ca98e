import { sql, type RawBuilder } from 'kysely';

export type Sql = RawBuilder<unknown>;

export const all = (...conditions: (Sql | false | undefined)[]) =>
  sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);

/** A test of the rows that an index found, which the planner must not use to find them. */
export const onlyTested = (condition: Sql) => sql`(${condition}) is true`;

/** One row more than a page holds, which tells whether another page follows. */
export const oneMoreThan = (limit: Sql) => sql`(${limit}::integer + 1)`;

/** The first rows of several index ranges, such as one for each status, merged in order. */
export const merged = (ranges: Sql[], order: Sql, count: Sql) => sql`
  select * from (${sql.join(
    ranges.map(range => sql`(${range} order by ${order})`),
    sql` union all `,
  )}) ranges order by ${order} limit ${count}`;

/** A `PageRow` from up to `wanted` rows. `item` and `position` are JSON, and call each row `listed`. */
export const pageFrom = (
  rows: Sql,
  {
    order,
    wanted,
    item,
    position,
  }: Record<'order' | 'wanted' | 'item' | 'position', Sql>,
) => sql`
  select string_agg(${item}::text, ',') filter (where place < ${wanted}) as items,
    case when count(*) = ${wanted}
      then min(${position}::text) filter (where place = ${wanted} - 1) end as position
  from (
    select *, row_number() over (order by ${order} rows unbounded preceding) as place
    from (${rows}) found
  ) listed`;

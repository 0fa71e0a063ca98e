import { sql } from 'kysely';
import { RECENT_ACTIVITIES, type Dashboard } from '@lotlight/domain/dashboard';
import { AGE_BANDS } from '@lotlight/domain/vehicle';
import { AGE_BAND_DAYS } from '@lotlight/domain/vehicleAge';
import { jsonObject } from '../db/json';
import type { Sql } from '../db/pages';
import { preparedByShape, type Param } from '../db/prepared';
import { ACTIVITY_FIELDS } from '../leads/json';

interface DashboardParams {
  dealershipId: string;
  firstDay: string;
  today: string;
  /** The instants at which the first day starts and today ends. */
  from: string;
  until: string;
}

const ACTIVITY = jsonObject<Dashboard['recentActivity'][number]>({
  ...ACTIVITY_FIELDS,
  buyerName: '(select buyer_name from leads where id = activity.lead_id)',
});

// The oldest band is what the others leave of the unsold stock, so no earlier day is read.
const DAYS_READ = Math.max(
  ...Object.values(AGE_BAND_DAYS).map(({ max = 0 }) => max),
);

const total = (column: 'count' | 'cents', condition: Sql) =>
  sql`coalesce(sum(${sql.ref(column)}) filter (where ${condition}), 0)`;

function clauses(param: Param<DashboardParams>) {
  const today = sql`${param('today')}::date`;
  const firstDay = sql`${param('firstDay')}::date`;
  return {
    today,
    firstDay,
    isOurs: sql`dealership_id = ${param('dealershipId')}`,
    inPeriod: (measure: string) =>
      sql`day between ${firstDay} and ${today} and measure = ${sql.lit(measure)}`,
  };
}

function stockByAge(today: Sql) {
  const upTo = (days?: number) =>
    days === undefined
      ? sql`day = 'infinity' and measure in ('available', 'pending')`
      : sql`day >= ${today} - ${sql.lit(days)} and measure = 'unsold'`;
  const bands = AGE_BANDS.map(band => {
    const { min, max } = AGE_BAND_DAYS[band];
    const inBand = (column: 'count' | 'cents') =>
      sql`${total(column, upTo(max))} - ${min ? total(column, upTo(min - 1)) : sql`0`}`;
    return sql`json_build_object(
      'band', ${sql.lit(band)}, 'count', ${inBand('count')}, 'valueCents', ${inBand('cents')})`;
  });
  return sql`array[${sql.join(bands)}]`;
}

function stockFigures(param: Param<DashboardParams>) {
  const { today, firstDay, isOurs, inPeriod } = clauses(param);
  return sql`
    ${total('count', inPeriod('added'))} as "vehiclesAdded",
    ${total('count', inPeriod('sales'))} as "vehiclesSold",
    ${total('cents', inPeriod('sales'))} as "soldValueCents",
    array(
      select row_to_json(sales) from (
        select day as date, sum(count) as count from (
          select day, count from lot_totals where ${isOurs} and ${inPeriod('sales')}
          union all select ${firstDay} + generate_series(0, ${today} - ${firstDay}), 0
        ) days group by day order by day
      ) sales) as "salesPerDay",
    ${stockByAge(today)} as "stockByAge"`;
}

function leadFigures(param: Param<DashboardParams>) {
  const { isOurs, inPeriod } = clauses(param);
  return sql`
    ${total('count', inPeriod('leads'))} as "newLeads",
    ${total('count', sql`day = 'infinity' and measure = 'waiting'`)} as "leadsWaiting",
    (
      select round(percentile_cont(0.5) within group (
        order by date_part('epoch', first_response_at - created_at))::numeric)
      from leads
      where ${isOurs} and created_at >= ${param('from')} and created_at < ${param('until')}
        and first_response_at is not null
    ) as "medianResponseSeconds",
    array(
      select ${ACTIVITY} from lead_activities activity where ${isOurs}
      order by at desc limit ${sql.lit(RECENT_ACTIVITIES)}
    ) as "recentActivity"`;
}

const NO_LEAD_FIGURES = sql`
  0 as "newLeads", 0 as "leadsWaiting", null as "medianResponseSeconds",
  '[]'::json as "recentActivity"`;

export const dashboardQuery = preparedByShape<
  { withLeads: boolean },
  DashboardParams,
  { json: string }
>(({ withLeads }, param) => {
  const { today, firstDay, isOurs } = clauses(param);
  return sql`
    select row_to_json(dashboard)::text as json from (
      select ${stockFigures(param)}, ${withLeads ? leadFigures(param) : NO_LEAD_FIGURES}
      from (
        select * from lot_totals where ${isOurs} and day >= ${firstDay}
        union all
        select * from lot_totals where ${isOurs} and measure = 'unsold'
          and day >= ${today} - ${sql.lit(DAYS_READ)} and day < ${firstDay}
      ) totals
    ) dashboard`;
});

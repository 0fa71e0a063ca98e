import { sql } from 'kysely';
import { RECENT_ACTIVITIES, type Dashboard } from '@lotlight/domain/dashboard';
import { AGE_BANDS, type AgeBand } from '@lotlight/domain/vehicle';
import { AGE_BAND_DAYS } from '@lotlight/domain/vehicleAge';
import { isoText, jsonObject } from '../db/json';
import { preparedByShape, type Param } from '../db/prepared';

export interface DashboardParams {
  dealershipId: string;
  firstDay: string;
  today: string;
  /** The instants at which the first day starts and today ends. */
  from: string;
  until: string;
}

const ACTIVITY = jsonObject<Dashboard['recentActivity'][number]>({
  id: 'a.id',
  leadId: 'a.lead_id',
  type: 'a.type',
  text: 'a.text',
  fromStatus: 'a.from_status',
  toStatus: 'a.to_status',
  userId: 'a.user_id',
  userName: '(select display_name from users where id = a.user_id)',
  buyerName: '(select buyer_name from leads where id = a.lead_id)',
  at: isoText('a.at'),
});

// The oldest band is what the others leave of the unsold stock, so no earlier day is read.
const DAYS_READ = Math.max(
  ...Object.values(AGE_BAND_DAYS).map(({ max = 0 }) => max),
);

function stockFigures(param: Param<DashboardParams>) {
  const today = sql`${param('today')}::date`;
  const firstDay = sql`${param('firstDay')}::date`;
  const total = (column: string, condition: ReturnType<typeof sql>) =>
    sql`coalesce(sum(${sql.ref(column)}) filter (where ${condition}), 0)`;
  const inPeriod = (measure: string) =>
    sql`day between ${firstDay} and ${today} and measure = ${sql.lit(measure)}`;
  const unsoldUpTo = (column: string, days?: number) =>
    total(
      column,
      days === undefined
        ? sql`day = 'infinity' and measure in ('available', 'pending')`
        : sql`day >= ${today} - ${sql.lit(days)} and measure = 'unsold'`,
    );
  const inBand = (column: string, band: AgeBand) => {
    const { min, max } = AGE_BAND_DAYS[band];
    const younger = min ? unsoldUpTo(column, min - 1) : sql`0`;
    return sql`${unsoldUpTo(column, max)} - ${younger}`;
  };
  return sql`
    with totals as not materialized (
      select * from lot_totals where dealership_id = ${param('dealershipId')})
    select ${total('count', inPeriod('added'))} as "vehiclesAdded",
      ${total('count', inPeriod('sales'))} as "vehiclesSold",
      ${total('cents', inPeriod('sales'))} as "soldValueCents",
      array(
        select row_to_json(sales) from (
          select day as date, sum(count) as count from (
            select day, count from totals where ${inPeriod('sales')}
            union all select ${firstDay} + generate_series(0, ${today} - ${firstDay}), 0
          ) days group by day order by day
        ) sales) as "salesPerDay",
      array[${sql.join(
        AGE_BANDS.map(
          band => sql`json_build_object('band', ${sql.lit(band)},
            'count', ${inBand('count', band)}, 'valueCents', ${inBand('cents', band)})`,
        ),
      )}] as "stockByAge"
    from totals where day >= least(${firstDay}, ${today} - ${sql.lit(DAYS_READ)})`;
}

function leadFigures(param: Param<DashboardParams>) {
  const isOurs = sql`dealership_id = ${param('dealershipId')}`;
  return sql`
    select count(*) as "newLeads",
      round(percentile_cont(0.5) within group (
        order by date_part('epoch', first_response_at - created_at)
      )::numeric) as "medianResponseSeconds",
      (select count(*) from leads where ${isOurs} and waiting_since is not null) as "leadsWaiting",
      array(
        select ${ACTIVITY} from lead_activities a where ${isOurs}
        order by at desc limit ${sql.lit(RECENT_ACTIVITIES)}
      ) as "recentActivity"
    from leads where ${isOurs} and created_at >= ${param('from')} and created_at < ${param('until')}`;
}

const NO_LEAD_FIGURES = sql`
  select 0 as "newLeads", null as "medianResponseSeconds", 0 as "leadsWaiting",
    '[]'::json as "recentActivity"`;

export const dashboardQuery = preparedByShape<
  { withLeads: boolean },
  DashboardParams,
  { json: string }
>(
  ({ withLeads }, param) => sql`
    select row_to_json(dashboard)::text as json from (
      select * from (${stockFigures(param)}) stock,
        (${withLeads ? leadFigures(param) : NO_LEAD_FIGURES}) leads
    ) dashboard`,
);

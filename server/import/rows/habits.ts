import { groupsWithDots } from '../cells/amounts';
import { provenOrder } from '../cells/dates';
import { marksOf } from '../cells/units';
import { matchHeading, unitsOf } from '../columns/heading';
import type { Layout } from '../columns/layout';
import { FIELDS, type Choices, type DateOrder, type Field } from '../fields';
import type { Habits, Lot, Source } from './RowReader';

/** A column that only the owner could place comes after the ones known by name. */
function sourcesFor(field: Field, { columns }: Layout): Source[] {
  const rank = ({ heading }: Source) => {
    const meaning = matchHeading(heading);
    return meaning?.field === field ? meaning.rank : Number.MAX_SAFE_INTEGER;
  };
  return columns
    .flatMap(({ heading, field: held }, index) =>
      held === field ? { index, heading, ...unitsOf(heading) } : [],
    )
    .sort((a, b) => rank(a) - rank(b));
}

/** One unmistakable date or number settles how the whole file writes them. */
export function detectHabits(
  layout: Layout,
  choices: Choices,
  lot: Lot,
  today: string,
): Habits {
  const sources = new Map(
    FIELDS.map(field => [field, sourcesFor(field, layout)]),
  );

  const columnsOf = (...fields: Field[]) =>
    fields.flatMap(field => sources.get(field) ?? []).map(({ index }) => index);
  const dateColumns = columnsOf('inStockOn', 'soldOn');
  const numberColumns = columnsOf('price', 'soldPrice', 'mileage');
  const proven = new Set<DateOrder | undefined>();
  let dotsGroup = false;
  for (const { cells } of layout.rows) {
    dateColumns.forEach(index =>
      proven.add(provenOrder(cells[index]?.trim() ?? '')),
    );
    dotsGroup ||= numberColumns.some(index =>
      groupsWithDots(cells[index] ?? ''),
    );
  }
  const orders = [...proven].filter(Boolean);

  return {
    lot,
    sources,
    calendar: {
      today,
      timeZone: lot.timeZone,
      dateOrder: orders.length === 1 ? orders[0] : choices.dateOrder,
    },
    currencyMarks: marksOf(lot.currency),
    dotsGroup,
    statedUnit: choices.distanceUnit,
    verbatim: layout.columns.some(({ field }) => field === 'ownId'),
  };
}

import { sql } from 'kysely';
import { all, merged, onlyTested, type Sql } from './pages';
import type { Param } from './prepared';
import { indexQuery } from './searchIndex';

export const searchParams = (dealershipId: string, terms: string[]) => ({
  terms,
  anywhere: terms.map(term => `%${term}%`),
  startingWords: terms.map(term => `% ${term}%`),
  indexQuery: indexQuery(dealershipId, terms),
});

export type SearchParams = Partial<ReturnType<typeof searchParams>>;

/** The last test is the app's `matchesTerms`; the two before it settle most rows sooner. */
export const matchesSearch = (param: Param<SearchParams>) => sql`
  search_text like all (${param('anywhere')}) and (
    search_text like all (${param('startingWords')}) or not exists (
      select from unnest(${param('terms')}::text[]) term
      where strpos(search_text, ' ' || term) = 0 and search_text not like '%|%' || term || '%'))`;

export interface SearchedList {
  table: string;
  /** The id and what the list is sorted by. */
  columns: Sql;
  /** Conditions, each a range of an index that is in `order` and holds the search text. */
  ranges: Sql[];
  order: Sql;
  wanted: Sql;
  /** The most rows that the list can have. */
  size: Sql;
}

const SHORT_LIST = sql.lit(1_000);
const SAMPLE = sql.lit(300);
const HITS_IF_COMMON = sql.lit(3);
const TRIES_PER_MATCH = sql.lit(250);

/**
 * A list's first matches. Reading it in order is quick when it is short or the terms
 * are common; the search index is quick when they are rare. A sample tells which,
 * where the planner's statistics could not.
 */
export function firstMatches(list: SearchedList, param: Param<SearchParams>) {
  const { columns, order, wanted } = list;
  const table = sql.table(list.table);
  const matches = matchesSearch(param);
  const ranges = list.ranges.map(
    range => sql`select ${columns}, search_text from ${table} where ${range}`,
  );
  const matchesAmongFirst = (count: Sql, most: Sql) => sql`
    select ${columns} from (${merged(ranges, order, count)}) tried
    where ${matches} order by ${order} limit ${most}`;
  const isShort = sql`(select short from extent)`;
  const tries = sql`case
    when ${isShort} then ${SHORT_LIST}
    when (select count(*) from (${matchesAmongFirst(SAMPLE, HITS_IF_COMMON)}) hits) = ${HITS_IF_COMMON}
      then ${wanted} * ${TRIES_PER_MATCH}
    else 0 end`;
  const isSettled = sql`(${isShort} or (select count(*) from nearby) = ${wanted})`;
  // Asking for the row's address rules out reading the whole of an index that covers the rest.
  const isListed = sql`(${sql.join(list.ranges, sql` or `)}) and ctid <> '(0,0)'`;
  return sql`
    with extent as materialized (select coalesce((${list.size}), 0) <= ${SHORT_LIST} as short),
      nearby as materialized (${matchesAmongFirst(tries, wanted)})
    select * from nearby where ${isSettled}
    union all (
      select ${columns} from ${table}
      where not ${isSettled}
        and search_keys(dealership_id, search_text) @@ ${param('indexQuery')}::tsquery
        and ${onlyTested(all(isListed, matches))}
      order by ${order} limit ${wanted})`;
}

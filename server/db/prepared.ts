import {
  CamelCasePlugin,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
  type RawBuilder,
} from 'kysely';
import type { QueryConfig } from 'pg';

/** A statement with its values, for `Context.read`. `row` only carries the type. */
export type Query<Row> = QueryConfig & { row?: Row };

export type Param<Params> = (name: keyof Params) => RawBuilder<unknown>;

const compiler = new Kysely({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: db => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
  plugins: [new CamelCasePlugin()],
});

let statementCount = 0;

/**
 * A hot read: built once here, and parsed and planned once on each connection.
 * Every value comes through `param`; a constant is written with `sql.lit`.
 */
export function prepared<Params, Row>(
  build: (param: Param<Params>) => RawBuilder<unknown>,
): (params: Params) => Query<Row> {
  const names: (keyof Params)[] = [];
  const { sql: text, parameters } = build(name =>
    sql.raw(`$${names.indexOf(name) + 1 || names.push(name)}`),
  ).compile(compiler);
  if (parameters.length > 0) {
    throw new Error('A prepared statement takes its values through param()');
  }
  const name = `read ${++statementCount}`;
  return params => ({ name, text, values: names.map(key => params[key]) });
}

/** One statement for each shape, such as a sort order. There must be few shapes. */
export function preparedByShape<Shape, Params, Row>(
  build: (shape: Shape, param: Param<Params>) => RawBuilder<unknown>,
) {
  const statements = new Map<string, (params: Params) => Query<Row>>();
  return (shape: Shape, params: Params) => {
    const key = JSON.stringify(shape);
    const statement =
      statements.get(key) ??
      prepared<Params, Row>(param => build(shape, param));
    statements.set(key, statement);
    return statement(params);
  };
}

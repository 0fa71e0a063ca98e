import type { Database } from 'node-sqlite3-wasm';
import { z } from 'zod';
import { makeName } from '../../server/catalog/decoder/makes';
import {
  ELEMENT_IDS,
  type Element,
  type Pattern,
} from '../../server/catalog/decoder/patterns';

const ELEMENTS = new Map<number, Element>(
  Object.entries(ELEMENT_IDS).map(([name, id]) => [id, name as Element]),
);

// Cars, trucks, buses, MPVs and incomplete vehicles, as NHTSA published them.
const VIEWS = `
  create temp view RoadWmi as
    select * from Wmi where VehicleTypeId in (2, 3, 5, 7, 10);
  create temp view Span as
    select distinct w.Wmi, s.Id as SchemaId, ws.YearFrom, ws.YearTo
    from RoadWmi w
    join Wmi_VinSchema ws on ws.WmiId = w.Id
    join VinSchema s on s.Id = ws.VinSchemaId
    where s.Notes is not 'Community contribution';
  create temp view Filed as
    select VinSchemaId, upper(Keys) as Keys, ElementId, AttributeId,
      row_number() over (
        order by coalesce(UpdatedOn, CreatedOn),
          length(replace(Keys, '*', '')) desc, Id desc
      ) as Rank
    from Pattern where VinSchemaId in (select SchemaId from Span);
  create temp view ImpliedByEngine as
    select f.VinSchemaId, f.Keys, p.ElementId, p.AttributeId, 0 as Rank
    from Filed f
    join EngineModel m on lower(trim(m.Name)) = lower(trim(f.AttributeId))
    join EngineModelPattern p on p.EngineModelId = m.Id
    where f.ElementId = ${ELEMENT_IDS.engineModel};`;

const LABELS = [
  'Model',
  'BodyStyle',
  'FuelType',
  'EngineConfiguration',
  'Turbo',
]
  .map(
    table =>
      `select '${table}' as Source, cast(Id as text) as Id, Name from ${table}`,
  )
  .join(' union all ');

const PATTERNS = `
  with Label as materialized (${LABELS})
  select p.VinSchemaId as schemaId, p.Keys as key, p.ElementId as elementId,
    p.Rank as rank,
    iif(e.LookupTable is null, p.AttributeId, l.Name) as value,
    k.Name as make
  from (select * from Filed union all select * from ImpliedByEngine) p
  join Element e on e.Id = p.ElementId
  left join Label l on l.Source = e.LookupTable and l.Id = p.AttributeId
  left join Make_Model mm
    on e.LookupTable = 'Model' and mm.ModelId = cast(p.AttributeId as integer)
  left join Make k on k.Id = mm.MakeId
  where p.ElementId in (${[...ELEMENTS.keys()].join()}) and value is not null
  order by schemaId, elementId, key, rank, value`;

const patternRow = z.object({
  schemaId: z.number(),
  key: z.string(),
  elementId: z.number(),
  rank: z.number(),
  value: z.string().transform(text => text.replace(/\s+/g, ' ').trim()),
  make: z.string().transform(makeName).nullable(),
});

const spanRow = z.object({
  wmi: z.string(),
  schemaId: z.number(),
  firstYear: z.number(),
  lastYear: z.number().nullable(),
});

const wmiMakeRow = z.object({
  wmi: z.string(),
  make: z.string().transform(makeName),
});

function groupPatterns(rows: z.infer<typeof patternRow>[]) {
  const schemas = new Map<number, Pattern[]>();
  for (const { schemaId, key, elementId, value, rank, make } of rows) {
    const patterns = schemas.get(schemaId) ?? [];
    schemas.set(schemaId, patterns);
    patterns.push([key, ELEMENTS.get(elementId)!, value, rank]);
    if (make) {
      patterns.push([key, 'make', make, rank]);
    }
  }
  return schemas;
}

export function readVpic(vpic: Database) {
  const select = <T>(row: z.ZodType<T>, query: string) =>
    vpic.all(query).map(values => row.parse(values));

  // The library opens a write-ahead-log database only under an exclusive lock.
  vpic.exec('pragma locking_mode = exclusive; pragma temp_store = memory');
  vpic.exec(VIEWS);
  const schemas = groupPatterns(select(patternRow, PATTERNS));
  return {
    schemas,
    spans: select(
      spanRow,
      `select Wmi as wmi, SchemaId as schemaId, YearFrom as firstYear,
         YearTo as lastYear
       from Span order by 1, 2, 3`,
    ).filter(span => schemas.has(span.schemaId)),
    wmiMakes: select(
      wmiMakeRow,
      `select w.Wmi as wmi, k.Name as make from RoadWmi w
       join Wmi_Make wm on wm.WmiId = w.Id join Make k on k.Id = wm.MakeId`,
    ),
    lastEdited: vpic.get(
      `select date(max(coalesce(UpdatedOn, CreatedOn))) as day from Pattern
       where VinSchemaId in (select SchemaId from Span)`,
    )?.day,
  };
}

export type Vpic = ReturnType<typeof readVpic>;

-- NHTSA's vPIC, loaded from server/data whenever the checksum there differs.
create table vin_release (checksum text primary key);

create table vin_schemas (
  id integer primary key,
  patterns json not null
);

create table vin_schema_spans (
  wmi text not null,
  schema_id integer not null,
  first_year smallint not null,
  last_year smallint
);
create index on vin_schema_spans (wmi);

-- The EPA's fuel economy file, once an operator has loaded it.
create table epa_builds (
  make text not null,
  year smallint not null,
  builds json not null,
  primary key (make, year)
);

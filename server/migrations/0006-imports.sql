-- A file on its way through the office: previewed, perhaps corrected, then imported.
create table imports (
  id uuid primary key default gen_random_uuid(),
  dealership_id uuid not null references dealerships,
  user_id uuid not null references users,
  file_name text not null,
  status text not null check (status in ('reading', 'ready', 'importing', 'done', 'failed')),
  -- Rises with each request for work, so that a superseded job changes nothing.
  turn integer not null default 1,
  choices jsonb not null default '{}',
  progress real not null default 0,
  outcome jsonb,
  failure text,
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now()
);
create index on imports (dealership_id, created_at);

-- The uploaded file, in pieces, where any server instance can read it.
create table import_pieces (
  import_id uuid not null references imports on delete cascade,
  start integer not null,
  bytes bytea not null,
  primary key (import_id, start)
);
alter table import_pieces alter bytes set storage external;

-- What an owner chose for each layout of file.
create table import_layouts (
  dealership_id uuid not null references dealerships,
  signature text not null,
  choices jsonb not null,
  primary key (dealership_id, signature)
);

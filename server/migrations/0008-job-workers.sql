-- The job runners that are alive. Jobs held by any other are handed out again.
create table job_workers (
  id text primary key,
  seen_at timestamptz not null default now()
);

create table idempotency_keys (
  user_id uuid not null references users,
  dealership_id uuid not null references dealerships,
  route text not null,
  key text not null,
  made_id uuid not null,
  created_at timestamptz(3) not null default now(),
  primary key (user_id, dealership_id, route, key)
);

create table rate_windows (
  key bytea primary key,
  count integer not null,
  ends_at timestamptz(3) not null
);

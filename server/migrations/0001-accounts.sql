create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  display_name text not null,
  password_hash text,
  google_sub text unique,
  lead_alerts boolean not null default true,
  created_at timestamptz(3) not null default now()
);

create table dealerships (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  currency text not null,
  time_zone text not null,
  distance_unit text not null default 'mi' check (distance_unit in ('mi', 'km')),
  ai_consent_by uuid references users,
  ai_consent_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  check ((ai_consent_by is null) = (ai_consent_at is null))
);

create table memberships (
  user_id uuid not null references users,
  dealership_id uuid not null references dealerships,
  role text not null check (role in ('owner', 'manager', 'sales')),
  edit_vehicles boolean not null,
  manage_photos boolean not null,
  work_leads boolean not null,
  view_dashboard boolean not null,
  primary key (user_id, dealership_id),
  constraint only_owners_manage_photos check (role = 'owner' or not manage_photos)
);
create index on memberships (dealership_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash bytea not null unique,
  token_expires_at timestamptz(3) not null,
  refresh_hash bytea not null unique,
  -- Set from a refresh until its tokens are first used.
  rotation_salt text,
  expires_at timestamptz(3) not null
);
create index on sessions (user_id);

create table spent_refresh_tokens (
  refresh_hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  expires_at timestamptz(3) not null
);
create index on spent_refresh_tokens (session_id);

create table office_sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash bytea not null unique,
  expires_at timestamptz(3) not null
);
create index on office_sessions (user_id);

create table known_networks (
  key bytea primary key,
  expires_at timestamptz(3) not null
);

create table mailed_codes (
  key bytea primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz(3) not null
);

create table invitations (
  token_hash bytea primary key,
  user_id uuid not null references users,
  dealership_id uuid,
  expires_at timestamptz(3) not null,
  foreign key (user_id, dealership_id) references memberships on delete cascade
);
create index on invitations (user_id);

create table google_requests (
  state_hash bytea primary key,
  nonce text not null,
  verifier text not null,
  challenge text not null,
  return_to text not null,
  expires_at timestamptz(3) not null
);

create table google_grants (
  code_hash bytea primary key,
  challenge text not null,
  user_id uuid not null references users,
  google_sub text not null,
  needs_confirmation boolean not null,
  expires_at timestamptz(3) not null
);

create table access_log (
  id bigint primary key generated always as identity,
  dealership_id uuid not null references dealerships,
  user_id uuid references users,
  event text not null,
  detail text not null,
  at timestamptz(3) not null default now()
);
create index on access_log (dealership_id, id);
create index on access_log (dealership_id, event, id);

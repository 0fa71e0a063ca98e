create table leads (
  id uuid primary key default gen_random_uuid(),
  dealership_id uuid not null references dealerships,
  vehicle_id uuid,
  buyer_name text not null,
  buyer_phone text,
  buyer_email text,
  search_text text not null default '',
  message text not null default '',
  source text not null default '',
  status text not null default 'new' check (status in ('new', 'contacted', 'qualified', 'won', 'lost')),
  wanted_vehicle text,
  trade_in text,
  assignee_id uuid references users,
  follow_up_on date,
  waiting_since timestamptz(3),
  -- The wait that owners and managers have been reminded of.
  reminded_of timestamptz(3),
  first_response_at timestamptz(3),
  inquired_at timestamptz(3) not null default now(),
  erased_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now(),
  foreign key (dealership_id, vehicle_id) references vehicles (dealership_id, id)
);
create index leads_by_status on leads (dealership_id, status, inquired_at, id) include (search_text);
create index leads_by_assignee on leads (dealership_id, assignee_id, status, inquired_at, id)
  where assignee_id is not null;
create index leads_by_vehicle on leads (vehicle_id) where vehicle_id is not null;
create index leads_to_follow_up on leads (dealership_id, follow_up_on)
  include (status, assignee_id, inquired_at, id) where follow_up_on is not null;
create index leads_search on leads using gin (search_keys(dealership_id, search_text))
  with (gin_pending_list_limit = 128);
create index leads_answered on leads (dealership_id, created_at) include (first_response_at)
  where first_response_at is not null;

create table lead_activities (
  id uuid primary key default gen_random_uuid(),
  dealership_id uuid not null references dealerships,
  lead_id uuid not null references leads,
  type text not null,
  text text not null default '',
  from_status text,
  to_status text,
  user_id uuid references users,
  at timestamptz not null default clock_timestamp()
);
create index on lead_activities (lead_id, at);
create index on lead_activities (dealership_id, at);

-- Kept by triggers, so that the tabs' counts cost the same for any number of leads.
create table lead_counts (
  dealership_id uuid not null references dealerships,
  assignee_id uuid,
  status text not null,
  count integer not null,
  unique nulls not distinct (dealership_id, assignee_id, status)
);

create function add_lead_counts(changes lead_counts[]) returns void language sql as $$
  insert into lead_counts as counts
  select dealership_id, assignee_id, status, sum(count) from unnest(changes)
  group by 1, 2, 3 having sum(count) <> 0
  order by 1, 2, 3 -- one locking order, so opposite moves cannot deadlock
  on conflict (dealership_id, assignee_id, status) do update set count = counts.count + excluded.count
$$;

create function count_leads() returns trigger language plpgsql as $$
declare
  changes lead_counts[] := '{}';
begin
  if tg_op <> 'DELETE' then
    changes := changes || array(
      select (dealership_id, assignee_id, status, count(*))::lead_counts
      from new_rows group by dealership_id, assignee_id, status);
  end if;
  if tg_op <> 'INSERT' then
    changes := changes || array(
      select (dealership_id, assignee_id, status, -count(*))::lead_counts
      from old_rows group by dealership_id, assignee_id, status);
  end if;
  perform add_lead_counts(changes);
  return null;
end $$;

create trigger count_inserted after insert on leads
  referencing new table as new_rows execute function count_leads();
create trigger count_updated after update on leads
  referencing old table as old_rows new table as new_rows execute function count_leads();
create trigger count_deleted after delete on leads
  referencing old table as old_rows execute function count_leads();

-- What one lead adds to the dashboard's totals.
create function shares_of(lead leads, zone text) returns setof lot_share language sql stable as $$
  select lead.dealership_id, measure, day, 1::bigint, 0::bigint
  from (values
    ('leads', (lead.created_at at time zone zone)::date, true),
    ('waiting', 'infinity', lead.waiting_since is not null)
  ) as share (measure, day, applies)
  where applies
$$;

create trigger total_inserted after insert on leads
  referencing new table as new_rows execute function total_rows();
create trigger total_updated after update on leads
  referencing old table as old_rows new table as new_rows execute function total_rows();
create trigger total_deleted after delete on leads
  referencing old table as old_rows execute function total_rows();
create trigger retotal_leads before update on dealerships for each row
  when (old.time_zone <> new.time_zone) execute function retotal_days('leads');

create table intake_keys (
  dealership_id uuid primary key references dealerships,
  key text not null unique
);

create table intake_receipts (
  dealership_id uuid not null references dealerships,
  fingerprint bytea not null,
  lead_id uuid not null references leads,
  at timestamptz(3) not null default now(),
  primary key (dealership_id, fingerprint)
);

-- However a session or a membership changes, that user's live streams hear of it.
create function announce_access() returns trigger language plpgsql as $$
begin
  perform pg_notify('lotlight_live',
    json_build_object('topic', 'access', 'id', coalesce(new.user_id, old.user_id))::text);
  return null;
end $$;

create trigger announce_access after delete on sessions
  for each row execute function announce_access();
create trigger announce_access after insert or update or delete on memberships
  for each row execute function announce_access();

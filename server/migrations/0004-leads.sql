create table leads (
  id uuid primary key default gen_random_uuid(),
  dealership_id uuid not null references dealerships,
  vehicle_id uuid,
  buyer_name text not null,
  buyer_phone text,
  buyer_email text,
  message text not null default '',
  source text not null default '',
  status text not null default 'new' check (status in ('new', 'contacted', 'qualified', 'won', 'lost')),
  wanted_vehicle text,
  trade_in text,
  assignee_id uuid,
  follow_up_on date,
  waiting_since timestamptz(3),
  first_response_at timestamptz(3),
  erased_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now(),
  foreign key (dealership_id, vehicle_id) references vehicles (dealership_id, id),
  -- Removing someone from the staff frees their leads.
  foreign key (assignee_id, dealership_id) references memberships on delete set null (assignee_id)
);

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

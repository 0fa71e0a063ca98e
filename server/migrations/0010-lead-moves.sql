-- A lead's sort key before its buyer wrote again. Later pages of a list that was already
-- open use it, so they neither skip nor repeat the lead. See vehicle_moves.
create table lead_moves (
  id bigint primary key generated always as identity,
  dealership_id uuid not null,
  lead_id uuid not null,
  inquired_at timestamptz(3) not null,
  transaction_id xid8 not null default pg_current_xact_id(),
  at timestamptz(3) not null default now()
);
create index on lead_moves (dealership_id, transaction_id);

create function record_lead_move() returns trigger language plpgsql as $$
begin
  insert into lead_moves (dealership_id, lead_id, inquired_at)
  values (old.dealership_id, old.id, old.inquired_at);
  return null;
end $$;

create trigger record_move after update on leads for each row
  when (old.inquired_at <> new.inquired_at) execute function record_lead_move();

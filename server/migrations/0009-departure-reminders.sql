-- The reminder job takes a changed updated_at as proof that someone worked the lead.
-- Losing its assignee is the opposite, so it leaves updated_at unchanged.
create or replace function free_open_leads() returns trigger language plpgsql as $$
begin
  update leads set assignee_id = null
  where dealership_id = old.dealership_id and assignee_id = old.user_id
    and status not in ('won', 'lost');
  return null;
end $$;

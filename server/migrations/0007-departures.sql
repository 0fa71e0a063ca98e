-- An open lead belongs only to someone who can work it. A closed one keeps its name, as history.

create function free_open_leads() returns trigger language plpgsql as $$
begin
  update leads set assignee_id = null, updated_at = now()
  where dealership_id = old.dealership_id and assignee_id = old.user_id
    and status not in ('won', 'lost');
  return null;
end $$;

create trigger free_leads_on_removal after delete on memberships
  for each row execute function free_open_leads();
create trigger free_leads_on_change after update on memberships
  for each row when (not new.work_leads) execute function free_open_leads();

create function drop_departed_assignee() returns trigger language plpgsql as $$
begin
  -- The lock makes an assignment and a removal at the same moment take turns.
  new.assignee_id := (
    select user_id from memberships
    where user_id = new.assignee_id and dealership_id = new.dealership_id and work_leads
    for share);
  return new;
end $$;

create trigger check_first_assignee before insert on leads
  for each row when (new.assignee_id is not null and new.status not in ('won', 'lost'))
  execute function drop_departed_assignee();
create trigger check_next_assignee before update on leads
  for each row when (new.assignee_id is not null and new.status not in ('won', 'lost')
    and (old.status in ('won', 'lost') or new.assignee_id is distinct from old.assignee_id))
  execute function drop_departed_assignee();

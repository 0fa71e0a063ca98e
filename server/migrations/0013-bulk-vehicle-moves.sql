-- One insert for each statement instead of each row, since an import can reprice a whole lot.
drop trigger record_move on vehicles;
drop function record_move;

create function record_moves() returns trigger language plpgsql as $$
begin
  insert into vehicle_moves (dealership_id, vehicle_id, in_stock_on, price_cents, mileage)
  select dealership_id, id, in_stock_on, price_cents, mileage from old_rows
  except
  select dealership_id, id, in_stock_on, price_cents, mileage from new_rows;
  return null;
end $$;

create trigger record_moves after update on vehicles
  referencing old table as old_rows new table as new_rows execute function record_moves();

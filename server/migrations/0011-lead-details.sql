-- The lines of a plain-text inquiry that fit no other column, such as "Appointment: Saturday".
alter table leads add column details text;

-- Queries lock the table before its indexes, so the reverse order could deadlock.
lock table vehicles;

-- The limit becomes a session setting, so that an import can raise it for its own transaction.
-- See server/db/pendingList.ts.
alter index vehicles_search reset (gin_pending_list_limit);

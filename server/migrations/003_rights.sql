create table ledger (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  delta integer not null,
  reason text not null check (reason in ('checkin', 'invite', 'ad', 'purchase', 'spend', 'refund')),
  -- The cause. Each try at a reply is one, shared by its spend and its refund.
  ref_id text not null,
  item text,
  created_at timestamptz(3) not null,
  constraint one_entry_per_cause unique (user_id, reason, ref_id)
);
create index on ledger (user_id, id);

create function apply_ledger_entry() returns trigger language plpgsql as $$
begin
  update users set rights = rights + new.delta where id = new.user_id;
  return null;
end $$;

create trigger apply_entry after insert on ledger for each row execute function apply_ledger_entry();

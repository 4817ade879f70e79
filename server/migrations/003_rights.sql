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

create function forbid() returns trigger language plpgsql as $$
begin
  raise integrity_constraint_violation using constraint = tg_name, message = replace(tg_name, '_', ' ');
end $$;

-- A depth of 0 is a client's own statement. apply_entry and a deleted user's cascade run deeper.
create trigger entries_are_only_added before update or delete on ledger
  for each row when (pg_trigger_depth() = 0) execute function forbid();
create trigger the_ledger_is_never_emptied before truncate on ledger execute function forbid();
create trigger only_the_ledger_moves_a_balance before update of rights on users
  for each row when (pg_trigger_depth() = 0) execute function forbid();
create trigger a_balance_starts_at_zero before insert on users
  for each row when (new.rights <> 0) execute function forbid();

-- A completed view, as the ad network confirmed it. One past the day's cap stays, so a replay earns nothing.
create table ad_views (
  transaction_id text primary key,
  user_id uuid not null references users on delete cascade,
  view_id text not null,
  status text not null check (status in ('granted', 'capped')),
  day date not null,
  unique (user_id, view_id)
);
create index on ad_views (user_id, day);

create table purchases (
  id uuid primary key default gen_random_uuid(),
  -- The record outlives the person.
  user_id uuid references users on delete set null,
  store text not null,
  -- The App Store's transaction id, or Google Play's purchase token.
  store_id text not null,
  pack_id text not null,
  quantity integer not null check (quantity > 0),
  amount_krw integer not null,
  is_test boolean not null,
  status text not null check (status in ('pending', 'paid', 'failed', 'refunded')),
  -- When the store signed its latest word. An older notice that comes late changes nothing.
  signed_at timestamptz(3),
  rights integer not null,
  -- What becoming paid would grant: all of it at first, and after a refund what that took back.
  withheld integer not null check (withheld between 0 and rights),
  -- How often it has become paid. Each time is a cause in the ledger.
  grants integer not null default 0,
  -- The store still waits to hear that the pack was granted.
  unfinished boolean not null default false,
  created_at timestamptz(3) not null,
  unique (store, store_id)
);
create index on purchases (user_id);
create index on purchases (store) where unfinished or status = 'pending';

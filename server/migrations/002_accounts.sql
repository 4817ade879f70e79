create table users (
  id uuid primary key default gen_random_uuid(),
  -- The e-mail address. Null for a guest.
  auth_id text unique,
  -- Always the sum of the user's ledger, which alone moves it.
  rights integer not null default 0 constraint rights_never_negative check (rights >= 0),
  last_check_in date,
  invite_code text not null unique,
  locale text not null,
  created_at timestamptz(3) not null
);

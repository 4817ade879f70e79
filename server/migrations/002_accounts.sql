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

-- A pair of tokens, as SHA-256 hashes. A refresh adds a pair of the next generation to its sign-in.
create table tokens (
  access_hash bytea primary key,
  refresh_hash bytea not null unique,
  user_id uuid not null references users on delete cascade,
  sign_in_id uuid not null,
  generation integer not null,
  access_until timestamptz(3) not null,
  refresh_until timestamptz(3) not null
);
create index on tokens (user_id, sign_in_id);

-- The latest code mailed to an address. Both are keyed hashes.
create table sign_in_codes (
  address_hash text primary key,
  code_hash text not null,
  tries_left integer not null,
  expires_at timestamptz(3) not null
);

-- The keyed hash of a deleted account's address, so that returning earns no second invite bonus or check-in.
create table departures (
  address_hash text primary key,
  last_check_in date,
  expires_at timestamptz(3) not null
);

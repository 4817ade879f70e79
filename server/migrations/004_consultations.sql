create table profiles (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  -- JSON, because lunar 02-30 exists and fits no date column.
  birth jsonb not null,
  is_self boolean not null,
  created_at timestamptz(3) not null
);
create index on profiles (user_id);
create unique index one_self_profile on profiles (user_id) where is_self;

create table sessions (
  -- Made by the client, so that sending the same request again opens no second session.
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  -- Whoever sits in a room's second seat now.
  partner_id uuid references users on delete set null check (partner_id <> owner_id),
  type text not null,
  topic text,
  teller_id text not null,
  profile_ids uuid[] not null,
  -- The profile whose present birth this Saju reading is of. Editing the birth clears it.
  reading_of uuid references profiles on delete set null,
  status text not null check (status in ('open', 'waiting', 'closed')),
  names text[] not null,
  -- A snapshot: editing a profile never changes an old consultation.
  facts json,
  preview text not null default '',
  -- Every change raises it under this row's lock, which puts a session's changes in one order.
  revision integer not null default 0,
  erased_revision integer not null default 0,
  last_seq integer not null default 0,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null
);
create index on sessions (owner_id, updated_at, id);
create index on sessions (partner_id, updated_at, id) where partner_id is not null;
create index on sessions (reading_of) where reading_of is not null;

create table messages (
  session_id uuid not null references sessions on delete cascade,
  id uuid not null,
  -- A reply's seq is its question's plus one.
  seq integer not null,
  revision integer not null,
  -- Null for the teller.
  sender_id uuid,
  kind text not null check (kind in ('question', 'aside', 'opening', 'answer', 'care')),
  reply_to uuid,
  text text not null,
  status text not null check (status in ('streaming', 'done', 'failed')),
  failure text check ((failure is not null) = (status = 'failed')),
  citations json not null default '[]',
  suggestions json not null default '[]',
  rights_charged integer not null,
  -- The latest try at this reply, which is the cause of its ledger entries.
  try_id uuid,
  created_at timestamptz(3) not null,
  primary key (session_id, id),
  unique (session_id, seq)
);
create index on messages (session_id, revision);

-- A try at a reply that has been charged and has not ended. Whoever deletes the row ends the try, so it
-- ends once. It outlives a deleted session, so that its refund can't be lost.
create table open_tries (
  id uuid primary key,
  session_id uuid not null,
  message_id uuid not null,
  -- A session's tries run one at a time, lowest revision first.
  revision integer not null,
  payer_id uuid not null references users on delete cascade,
  cost integer not null check (cost >= 0),
  item text not null,
  -- The free_calls rows that a refund counts toward.
  counters jsonb not null,
  lease_until timestamptz not null,
  unique (session_id, message_id)
);

-- One use of something that is allowed a number of times. A failed try gives its slot back.
create table allowance_uses (
  kind text not null check (kind in ('guestReading', 'guestQuestion', 'freeReading', 'partnerQuestion')),
  -- A guest, a profile or a room.
  subject_id uuid not null,
  slot integer not null,
  try_id uuid not null,
  payer_id uuid not null references users on delete cascade,
  constraint one_use_per_slot primary key (subject_id, kind, slot)
);
create index on allowance_uses (payer_id);
create index on allowance_uses (try_id);

-- Model calls that nobody paid for, by day in Korea, for a user, a network address or everyone.
create table free_calls (
  day date not null,
  key text not null,
  calls bigint not null,
  cap bigint not null,
  primary key (day, key),
  constraint free_calls_within_cap check (calls <= cap)
);

-- A shuffled tarot deck, kept for a day. The session with the same id takes the picked cards.
create table decks (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  question text not null,
  cards json not null,
  slots integer[] not null default '{}',
  created_at timestamptz(3) not null,
  primary key (user_id, id)
);

-- It holds its own copy of the text, so that deleting the room does not hide what was reported.
create table reports (
  message_id uuid not null,
  reporter_id uuid not null references users on delete cascade,
  -- The other person in a room, whom the text may name.
  other_id uuid references users on delete cascade,
  author text not null,
  reason text not null,
  text text not null,
  created_at timestamptz(3) not null,
  primary key (reporter_id, message_id)
);
create index on reports (other_id) where other_id is not null;

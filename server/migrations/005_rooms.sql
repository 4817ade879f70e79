create table rooms (
  session_id uuid primary key references sessions on delete cascade,
  invite_token text not null unique,
  expires_at timestamptz(3) not null,
  -- The inviter's name and pillars, with no birth date.
  inviter json not null,
  -- The cause of the inviter's spend. It is cleared when the opening reading takes it over, or it is refunded.
  charge_id uuid,
  charge integer not null,
  -- Whoever took the second seat, also after they leave.
  joiner_id uuid references users on delete set null,
  partner_question_limit integer not null
);
create index on rooms (expires_at) where charge_id is not null;
create index on rooms (joiner_id) where joiner_id is not null;

-- Who has a room on screen. Open streams renew it, so losing it in a crash loses nothing.
create unlogged table presences (
  session_id uuid not null,
  user_id uuid not null,
  until timestamptz not null,
  primary key (session_id, user_id)
);

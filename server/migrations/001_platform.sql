-- The table that rate-limiter-flexible counts in. Keys are keyed hashes, so they name nobody.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

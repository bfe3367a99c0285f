-- Instants are milliseconds since 1970, and amounts are kuruş, as in the domain.

create table users (
  id uuid primary key,
  email text not null unique,
  email_proved boolean not null,
  name text not null,
  language text not null,
  password_hash text not null,
  created_at bigint not null
);

-- One row for each sign-in, until it ends. The hashes are of its refresh tokens.
create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  family_hash text not null unique,
  traded_hash text,
  offered_hashes text[] not null,
  rotated_at bigint not null
);
create index on sessions (user_id);

create table email_codes (
  user_id uuid primary key references users on delete cascade,
  seed uuid not null,
  expires_at bigint not null
);

-- As rate-limiter-flexible expects it.
create table rate_limits (
  key text primary key,
  points integer not null default 0,
  expire bigint
);

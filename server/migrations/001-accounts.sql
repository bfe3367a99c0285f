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

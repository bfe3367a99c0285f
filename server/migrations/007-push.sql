-- A device goes with its session, so signing out or resetting the password silences it.
create table push_devices (
  session_id uuid not null references sessions on delete cascade,
  service text not null,
  token text not null,
  primary key (service, token)
);
create index on push_devices (session_id);

create table notifications (
  id uuid primary key,
  number bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  project_id uuid not null references projects on delete cascade,
  project_name text not null,
  event text not null,
  subject_id uuid,
  actor_name text not null,
  created_at bigint not null,
  read boolean not null
);
create index on notifications (user_id, number) include (created_at, read);
create index on notifications (project_id);

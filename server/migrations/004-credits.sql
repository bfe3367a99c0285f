-- A balance is the sum of its entries, and a correction is a new entry.
create table credit_entries (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  change integer not null check (change <> 0),
  reason text not null,
  -- The purchase or the report.
  subject_id uuid,
  created_at bigint not null
);
create index on credit_entries (user_id, id) include (change);
create unique index on credit_entries (subject_id) where reason = 'report';

-- A person's file, and what the reader made of it. The draft that waits for it lives on their device.
create table scans (
  user_id uuid not null references users on delete cascade,
  hash text not null,
  -- Null while it waits to be read.
  result json,
  sent_at bigint not null,
  primary key (user_id, hash)
);
create index on scans (sent_at);

-- For what a project calls a seller, and for duplicates.
create index on expenses (project_id, seller_tax_id, edited_at) where seller_tax_id <> '';
create index on expenses (project_id, date);
create index on expenses ((receipt ->> 'hash')) where receipt is not null;
create index on expenses (lower(ettn)) where ettn <> '';

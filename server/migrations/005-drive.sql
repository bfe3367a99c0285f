-- A visit to Google's consent page. Its return adds the handle, and the code unless the person said no.
create table drive_consents (
  user_id uuid primary key references users on delete cascade,
  state text not null unique,
  verifier text not null,
  return_url text not null,
  handle text,
  code text,
  expires_at bigint not null
);

create table drive_connections (
  user_id uuid primary key references users on delete cascade,
  account text not null,
  sealed_token text not null,
  is_full boolean not null
);

-- Here and in drive_files, Drive's id is saved before it is used, so that a retry cannot make a second copy.
create table drive_folders (
  id text primary key,
  project_id uuid not null unique references projects on delete cascade,
  user_id uuid not null references users on delete cascade,
  account text not null,
  created boolean not null
);
create index on drive_folders (user_id);

create table drive_files (
  folder_id text not null references drive_folders on delete cascade,
  expense_id uuid not null,
  hash text not null,
  id text not null,
  primary key (folder_id, expense_id, hash)
);

create index on expenses (project_id, position) where receipt_state = 'stored' and not deleted;

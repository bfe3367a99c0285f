create table templates (
  id uuid primary key,
  project_id uuid not null references projects on delete cascade,
  name text not null,
  sheet_names text[] not null,
  mapping jsonb,
  confirmed boolean not null check (not confirmed or mapping is not null),
  created_at bigint not null
);
create index on templates (project_id);

-- What the mapping screen draws, kept so that the workbook is opened only once.
create table template_sheets (
  template_id uuid not null references templates on delete cascade,
  position integer not null,
  dump text not null,
  primary key (template_id, position)
);

create table reports (
  id uuid primary key,
  project_id uuid not null references projects on delete cascade,
  -- Several where devices asked for the same report while it was being made.
  order_ids uuid[] not null,
  ordered_by uuid references users on delete set null,
  -- No reference: null means the default workbook, and so cannot also mean a deleted template.
  template_id uuid,
  template_name text,
  scope jsonb not null,
  language text not null,
  state text not null default 'queued',
  attempts integer not null default 0,
  failure text check ((state = 'failed') = (failure is not null)),
  file_key text check ((state = 'ready') = (file_key is not null)),
  tally jsonb,
  created_at bigint not null
);
create index on reports (project_id, created_at);
create index on reports (ordered_by, state);

-- Devices make the ids, so every key holds the project: an id in one project never meets another's row.
-- `position` is a row's place in its project's changes. Each write takes the next ones from `projects.counter`.

create table projects (
  id uuid primary key,
  position bigint not null,
  counter bigint not null,
  stamp text not null,
  totals json not null,
  name text not null,
  currency text not null,
  total_budget bigint not null check (total_budget >= 0),
  category_budgets jsonb not null,
  custom_categories jsonb not null,
  episodes jsonb not null,
  departments jsonb not null,
  drive_backup boolean not null,
  drive_membership_id uuid not null,
  archived boolean not null,
  currency_locked boolean not null,
  created_at bigint not null
);

-- A cursor that names a commit which is not here has seen a past that a restored backup lacks.
create table commits (
  project_id uuid not null references projects on delete cascade,
  counter bigint not null,
  stamp text not null,
  primary key (project_id, counter)
);

create table memberships (
  project_id uuid not null references projects on delete cascade,
  id uuid not null,
  position bigint not null,
  user_id uuid references users,
  email text,
  name text not null,
  role text not null,
  status text not null,
  added_by_name boolean not null,
  invited_at bigint,
  primary key (project_id, id)
);
create index on memberships (user_id, project_id);
create index on memberships (email) where status = 'invited';

create table closings (
  project_id uuid not null,
  id uuid not null,
  position bigint not null,
  membership_id uuid not null,
  number integer not null,
  cash_returned bigint not null check (cash_returned >= 0),
  cash_paid_out bigint not null check (cash_paid_out >= 0),
  closed_by_membership_id uuid not null,
  closed_at bigint not null,
  undone boolean not null,
  primary key (id, project_id),
  unique (membership_id, project_id, number),
  foreign key (project_id, membership_id) references memberships on delete cascade
);
create index on closings (project_id, position);

create table advances (
  project_id uuid not null,
  id uuid not null,
  position bigint not null,
  kind text not null,
  from_membership_id uuid,
  to_membership_id uuid not null,
  source_advance_id uuid,
  amount bigint not null check (amount > 0),
  reason text not null,
  state text not null,
  decision_note text not null,
  deleted boolean not null,
  closing_id uuid,
  giver_closing_id uuid,
  created_at bigint not null,
  decided_at bigint,
  sent_at bigint,
  primary key (id, project_id),
  foreign key (project_id, to_membership_id) references memberships on delete cascade
);
create index on advances (project_id, position);
create index on advances (to_membership_id);
create index on advances (from_membership_id) where kind = 'handover';
create index on advances (source_advance_id) where source_advance_id is not null;

create table expenses (
  project_id uuid not null,
  id uuid not null,
  position bigint not null,
  membership_id uuid not null,
  amount bigint not null check (amount > 0),
  vat_amount bigint not null check (vat_amount between 0 and amount),
  vat_lines jsonb not null,
  merchant text not null,
  category text not null,
  date date not null,
  note text not null,
  paid_from text not null,
  advance_id uuid,
  kind text not null,
  document_type text not null,
  document_number text not null,
  seller_tax_id text not null,
  ettn text not null,
  episode_id uuid,
  department_id uuid,
  receipt jsonb,
  receipt_state text not null,
  source text not null,
  scanned_amount bigint,
  status text not null,
  rejection_reason text,
  deleted boolean not null,
  closing_id uuid,
  revision uuid not null,
  edited_at bigint not null,
  created_at bigint not null,
  primary key (id, project_id),
  foreign key (project_id, membership_id) references memberships on delete cascade
);
create index on expenses (project_id, position);
create index on expenses (membership_id, project_id, position);
create index on expenses (advance_id) where advance_id is not null;

-- The audit trail. It has no foreign keys, because a refusal is kept even where its project does not exist.
create table commands (
  project_id uuid not null,
  id uuid not null,
  number bigint generated always as identity,
  user_id uuid not null,
  membership_id uuid,
  subject_id uuid,
  made_at bigint not null,
  received_at bigint not null,
  type text,
  intent json,
  refusal text,
  primary key (id, project_id)
);
create index on commands (project_id, subject_id);
create index on commands (user_id) where membership_id is null;

create table last_syncs (
  user_id uuid primary key references users on delete cascade,
  synced_at bigint not null
);

-- A row claims its key before the file is written, so that no key ever holds two different files.
create table receipt_files (
  project_id uuid not null references projects on delete cascade,
  expense_id uuid not null,
  hash text not null,
  key text not null unique,
  media_type text not null,
  stored boolean not null,
  primary key (project_id, expense_id, hash)
);

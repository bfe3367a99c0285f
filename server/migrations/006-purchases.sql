-- A row outlives its buyer's account, so that its proof can never be redeemed again.
create table purchases (
  id uuid primary key default gen_random_uuid(),
  store text not null,
  store_id text not null,
  user_id uuid references users on delete set null,
  state text not null default 'pending',
  fault text,
  sandbox boolean not null default false,
  -- The credits that were bought, and those of them that the ledger holds now.
  worth integer not null default 0,
  credits integer not null default 0,
  refunded_share double precision not null default 0,
  refund_at bigint not null default 0,
  created_at bigint not null,
  unique (store, store_id)
);
create index on purchases (user_id);
create index on purchases (created_at) where sandbox;

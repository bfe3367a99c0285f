alter table sessions add retired_hash text, add retired_at bigint not null default 0;

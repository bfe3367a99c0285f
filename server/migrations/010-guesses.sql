-- The amounts, each with its date, that a member has had checked against the crew's expenses on one day.
create table amount_guesses (
  user_id uuid primary key references users on delete cascade,
  day date not null,
  guesses text[] not null
);

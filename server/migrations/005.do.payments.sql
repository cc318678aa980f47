-- One row for each checkout. Its id is that of the order or deposit it pays
-- for, and is the transaction id that Skrill knows.
create table payments (
  user_id uuid not null references users (id),
  id uuid not null unique,
  purpose text not null check (purpose in ('order', 'deposit')),
  method text not null check (method in ('card', 'skrill', 'neteller')),
  amount numeric not null check (amount > 0),
  currency text not null,
  -- What a card payment takes from the daily cap.
  card_eur numeric,
  -- Money may still arrive for a closed payment. A held one went to suspense.
  status text not null default 'open'
    check (status in ('open', 'closed', 'paid', 'held', 'charged_back')),
  session_id text not null,
  provider_ref text,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  paid_at timestamptz,
  -- When to ask Skrill whether a report was lost.
  next_query_at timestamptz,
  primary key (user_id, id)
);
create index payments_to_expire on payments (expires_at) where status = 'open';
create index payments_to_query on payments (next_query_at) where next_query_at is not null;

-- Makes POST /deposits safe to repeat.
create table deposit_keys (
  user_id uuid not null references users (id),
  key text not null,
  deposit_id uuid not null,
  primary key (user_id, key)
);

-- The first wallet of each kind that a user paid from: the only place payouts go.
create table payout_wallets (
  user_id uuid not null references users (id),
  method text not null check (method in ('skrill', 'neteller')),
  email text not null,
  payment_id uuid not null,
  primary key (user_id, method)
);

create table payouts (
  user_id uuid not null,
  id uuid not null unique,
  method text not null,
  amount numeric not null check (amount > 0),
  currency text not null,
  status text not null default 'pending' check (status in ('pending', 'sent', 'refused')),
  session_id text,
  session_at timestamptz,
  -- How often the transfer of this session has been asked for.
  transfers integer not null default 0,
  provider_ref text,
  reason text,
  primary key (user_id, id),
  foreign key (user_id, method) references payout_wallets
);

create table chargebacks (
  id uuid primary key,
  reference text not null unique,
  user_id uuid,
  amount numeric not null,
  currency text not null,
  is_loss boolean not null,
  created_at timestamptz not null
);

-- Real money that belongs on no balance, until operations decide where it goes.
create table suspense_items (
  id uuid primary key,
  reference text not null unique,
  reason text not null,
  user_id uuid,
  asset text not null,
  amount numeric not null,
  source text not null,
  created_at timestamptz not null,
  resolved_at timestamptz,
  resolution text
);

-- The provider stand-in's own books, which stay empty in live mode. Requests
-- and reports are kept as the forms that travel.
create table sandbox_skrill_sessions (
  id text primary key,
  kind text not null,
  reference text not null,
  request text not null,
  expires_at timestamptz not null
);
create index on sandbox_skrill_sessions (reference);

create table sandbox_skrill_transactions (
  id text primary key,
  reference text not null unique,
  progress integer not null,
  report text not null
);

create table sandbox_skrill_outbox (
  id uuid primary key,
  path text not null,
  report text not null,
  due_at timestamptz not null,
  attempts integer not null default 0
);

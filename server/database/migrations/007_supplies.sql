create table supply_items (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facilities,
  name text not null,
  unit text not null,
  reorder_level integer not null check (reorder_level >= 0),
  -- The sum of the item's deltas, up to and including last_txn_id.
  on_hand integer not null default 0 check (on_hand >= 0),
  last_txn_id uuid,
  low boolean generated always as (on_hand <= reorder_level) stored,
  unique (facility_id, id)
);

create table supply_txns (
  id uuid primary key,
  seq bigint generated always as identity,
  facility_id uuid not null,
  item_id uuid not null,
  user_id uuid not null,
  delta integer not null,
  reason text not null check (reason in ('use', 'receive', 'adjust')),
  on_hand_after integer not null,
  at timestamptz not null,
  received_at timestamptz not null,
  flags text[] not null default '{}',
  foreign key (facility_id, item_id) references supply_items (facility_id, id),
  foreign key (facility_id, user_id) references users (facility_id, id)
);
create index on supply_txns (item_id, seq);
create index on supply_txns (facility_id, seq);

create trigger append_only before update or delete or truncate on supply_txns
for each statement execute function reject_modification();

create table med_orders (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facilities,
  resident_id uuid not null,
  drug text not null,
  prn boolean not null,
  -- The latest version's terms.
  dose text not null,
  route text not null,
  instructions text,
  times text[] not null,
  weekdays integer[],
  interval_days integer,
  start_date date not null,
  end_date date check (end_date >= start_date),
  min_interval_minutes integer,
  max_doses_per_day integer,
  -- Every version's terms with its `version` and `effectiveAt`, in the order of entry.
  versions jsonb not null,
  delegate_ids uuid[] not null default '{}',
  -- Everyone who was ever named, because their queued doses must still be accepted.
  past_delegate_ids uuid[] not null default '{}',
  confirmed_allergies text[] not null default '{}',
  allergy_confirmed_by uuid,
  allergy_confirmed_at timestamptz,
  -- Matching allergies that were added since the last confirmation.
  unconfirmed_allergies text[] not null default '{}',
  status text not null default 'active' check (status in ('active', 'stopped')),
  stopped_at timestamptz check ((stopped_at is null) = (status = 'active')),
  created_by uuid not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  version integer not null default 1,
  unique (facility_id, resident_id, id),
  foreign key (facility_id, resident_id) references residents (facility_id, id),
  foreign key (facility_id, created_by) references users (facility_id, id),
  foreign key (facility_id, allergy_confirmed_by) references users (facility_id, id)
);
create index on med_orders (facility_id, coalesce(stopped_at, 'infinity'), coalesce(end_date, 'infinity'));

-- What people recorded. Due, away and automatically missed doses are computed, never stored.
create table mar_entries (
  id uuid primary key,
  seq bigint generated always as identity,
  facility_id uuid not null,
  resident_id uuid not null,
  med_order_id uuid not null,
  dose_id text collate "C" not null,
  date date not null,
  time text,
  scheduled_at timestamptz not null,
  dose text not null,
  route text not null,
  result text not null check (result in ('due', 'given', 'refused', 'held', 'missed')),
  note text check (note is not null or result not in ('refused', 'held')),
  user_id uuid not null,
  recorded_at timestamptz not null,
  received_at timestamptz not null,
  allergy_confirmed_by uuid check (allergy_confirmed_by = user_id),
  corrects_id uuid references mar_entries,
  flags text[] not null default '{}',
  status text not null check (status in ('current', 'corrected', 'withdrawal', 'duplicate')),
  resolved_by uuid,
  resolved_at timestamptz,
  resolution_note text,
  foreign key (facility_id, resident_id, med_order_id) references med_orders (facility_id, resident_id, id),
  foreign key (facility_id, user_id) references users (facility_id, id),
  foreign key (facility_id, resolved_by) references users (facility_id, id)
);
-- One current entry per dose. Nulls are distinct, so this also indexes a dose's other entries.
create unique index on mar_entries (dose_id, nullif(status = 'current', false));
create index on mar_entries (facility_id, date, seq);
create index on mar_entries (resident_id, date);
create index on mar_entries (med_order_id, recorded_at) where result = 'given';
create index on mar_entries (facility_id) where flags <> '{}' and resolved_at is null;

create trigger append_only
before delete or truncate or update of
  med_order_id, dose_id, date, time, dose, route, result, note, user_id, recorded_at, received_at, flags
on mar_entries for each statement execute function reject_modification();

create table time_entries (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null,
  user_id uuid not null,
  shift_id uuid,
  clock_in timestamptz not null,
  clock_out timestamptz check (clock_out >= clock_in),
  -- The result of getEntryMinutes, stored so that SQL can total it.
  minutes integer not null,
  in_geofence boolean,
  source text not null check (source in ('device', 'manual')),
  edited_by uuid,
  flags text[] not null default '{}',
  version integer not null default 1,
  unique (facility_id, id),
  foreign key (facility_id, user_id) references users (facility_id, id),
  foreign key (facility_id, edited_by) references users (facility_id, id),
  foreign key (facility_id, shift_id) references shifts (facility_id, id),
  -- An open entry occupies only the instant of its clock-in.
  constraint time_entries_overlap exclude using gist (
    user_id with =,
    tstzrange(clock_in, coalesce(clock_out, clock_in), case when clock_out is null then '[]' else '[)' end) with &&
  )
);
create index on time_entries (user_id, clock_in) include (minutes);
create index on time_entries (facility_id, clock_in, id);
create index on time_entries (facility_id, clock_in, id) where clock_out is null or flags <> '{}';
create index on time_entries (shift_id);

-- Every punch, including those that changed no entry.
create table punches (
  id uuid primary key,
  facility_id uuid not null,
  user_id uuid not null,
  entry_id uuid,
  kind text not null check (kind in ('in', 'out')),
  at timestamptz not null,
  received_at timestamptz not null,
  in_geofence boolean,
  outcome text not null check (outcome in ('applied', 'already_clocked_in', 'not_clocked_in', 'period_locked')),
  reviewed_by uuid,
  needs_review boolean generated always as (outcome <> 'applied' and reviewed_by is null) stored,
  foreign key (facility_id, user_id) references users (facility_id, id),
  foreign key (facility_id, reviewed_by) references users (facility_id, id),
  foreign key (facility_id, entry_id) references time_entries (facility_id, id)
);
create index on punches (facility_id, at, id);
create index on punches (facility_id, at, id) where needs_review;
create index on punches (user_id, at);

-- A timesheet holds the entries whose clock_in is in [start, end). Those instants never change and
-- never overlap, so a new pay period or time zone cannot move an entry or count it twice.
create table timesheets (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null,
  user_id uuid not null,
  period_start date not null,
  period_end date not null,
  start timestamptz not null,
  "end" timestamptz not null check ("end" > start),
  status text not null default 'draft' check (status in ('draft', 'submitted', 'approved', 'returned')),
  comment text,
  decided_by uuid,
  unique (facility_id, id),
  foreign key (facility_id, user_id) references users (facility_id, id),
  foreign key (facility_id, decided_by) references users (facility_id, id),
  exclude using gist (user_id with =, tstzrange(start, "end") with &&)
);
create index on timesheets (user_id, "end");
create index on timesheets (facility_id, "end");
create index on timesheets (facility_id, period_end);
create index on timesheets (facility_id, status) where status <> 'approved';
create index on timesheets (facility_id, start, id) where status = 'approved';

create view timesheet_records as
select timesheets.*, totals.*
from timesheets, lateral (
  select coalesce(sum(minutes), 0) as total_minutes, count(*) as entry_count
  from time_entries
  where user_id = timesheets.user_id and clock_in >= start and clock_in < "end"
) totals;

-- The minutes that the latest export of a pay period listed for a timesheet.
create table timesheet_exports (
  facility_id uuid not null,
  timesheet_id uuid not null,
  period daterange not null,
  minutes integer not null,
  primary key (timesheet_id, period),
  foreign key (facility_id, timesheet_id) references timesheets (facility_id, id)
);

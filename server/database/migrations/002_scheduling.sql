-- A shift has no reference to its type: it is of the type whose wall times it has.
create table shift_types (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facilities,
  name text not null,
  code text not null,
  start_time text not null,
  end_time text not null,
  unique (facility_id, id),
  constraint shift_types_times unique (facility_id, start_time, end_time)
);
create unique index shift_types_name on shift_types (facility_id, lower(name));
create unique index shift_types_code on shift_types (facility_id, lower(code));

create table staffing_minimums (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null,
  department_id uuid not null,
  role text not null,
  shift_type_id uuid not null,
  -- The required headcount on each weekday, Monday first.
  counts integer[] not null check (cardinality(counts) = 7),
  unique (facility_id, department_id, role, shift_type_id),
  foreign key (facility_id, department_id) references departments (facility_id, id),
  foreign key (facility_id, shift_type_id) references shift_types (facility_id, id) on delete cascade
);

create table shifts (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null,
  department_id uuid not null,
  assignee_id uuid,
  start timestamptz not null,
  "end" timestamptz not null,
  role text not null check (role in ('admin', 'manager', 'nurse', 'care_staff')),
  status text not null check (status in ('open', 'assigned', 'cancelled')),
  draft boolean not null default false,
  version integer not null default 1,
  -- The id of the shift from which this one descends by copying or repeating.
  series_id uuid,
  -- Shared by the shifts that one bulk write created, so that it can be undone.
  batch_id uuid,
  -- The code of the block that kept a generated shift from its intended assignee.
  open_reason text,
  -- An offered shift is visible to every department.
  offered boolean not null default false,
  unique (facility_id, id),
  foreign key (facility_id, department_id) references departments (facility_id, id),
  foreign key (facility_id, assignee_id) references users (facility_id, id),
  constraint shifts_length check ("end" > start and "end" - start <= interval '16 hours'),
  constraint shifts_status check (status = 'cancelled' or (status = 'open') = (assignee_id is null)),
  -- Deferrable, so that it is checked after a statement that trades two shifts has moved both.
  constraint shifts_overlap exclude using gist (assignee_id with =, tstzrange(start, "end") with &&)
    where (status = 'assigned') deferrable
);
create index on shifts (facility_id, start);
create index on shifts (department_id, start);
create index on shifts (assignee_id, start);
create index on shifts (batch_id) where draft;
create index on shifts (facility_id, start) where status = 'open';
create index on shifts (facility_id, start) where offered;

create table shift_events (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  facility_id uuid not null,
  shift_id uuid not null,
  user_id uuid not null,
  at timestamptz not null,
  action text not null,
  before jsonb,
  after jsonb not null,
  warnings jsonb not null,
  foreign key (facility_id, shift_id) references shifts (facility_id, id) on delete cascade,
  foreign key (facility_id, user_id) references users (facility_id, id)
);
create index on shift_events (shift_id, seq);

create table shift_requests (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null,
  type text not null check (type in ('swap', 'drop', 'pickup', 'time_off')),
  status text not null default 'pending' check (status in ('pending', 'approved', 'denied', 'withdrawn')),
  requester_id uuid not null,
  shift_id uuid,
  target_user_id uuid,
  target_shift_id uuid,
  -- The shifts as they were when the request was made.
  shift_summary jsonb,
  target_shift_summary jsonb,
  "from" date,
  "to" date,
  sick boolean not null default false,
  created_at timestamptz not null,
  accepted_at timestamptz,
  decided_at timestamptz,
  decided_by uuid,
  -- Why a request was closed without a manager's decision.
  closed_reason text,
  request_note text,
  decision_note text,
  note text generated always as (coalesce(decision_note, request_note)) stored,
  unique (facility_id, id),
  foreign key (facility_id, requester_id) references users (facility_id, id),
  foreign key (facility_id, target_user_id) references users (facility_id, id),
  foreign key (facility_id, decided_by) references users (facility_id, id),
  foreign key (facility_id, shift_id) references shifts (facility_id, id),
  foreign key (facility_id, target_shift_id) references shifts (facility_id, id),
  check ((type = 'time_off') = (shift_id is null)),
  check ((type = 'time_off') = ("from" is not null and "to" is not null)),
  check ((type = 'swap') = (target_user_id is not null)),
  constraint shift_requests_time_off
    exclude using gist (requester_id with =, daterange("from", "to", '[]') with &&)
    where (type = 'time_off' and status in ('pending', 'approved'))
);
create unique index on shift_requests (shift_id) where status = 'pending' and type in ('swap', 'drop');
create index on shift_requests (shift_id);
create index on shift_requests (target_shift_id);
create index on shift_requests (facility_id, decided_at);
create index on shift_requests (facility_id, "to") where type = 'time_off';
create index on shift_requests (facility_id, (shift_summary ->> 'start')) where type = 'drop';
create index on shift_requests (facility_id) where status = 'pending';

-- Absences without their notes, which colleagues must not see.
create view time_off as
select id, facility_id, requester_id as user_id, "from", "to", status
from shift_requests
where type = 'time_off' and status in ('pending', 'approved');

-- A notice is deleted when its recipient dismisses it.
create table schedule_notices (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null,
  user_id uuid not null,
  kind text not null check (kind in ('rota', 'offer', 'outcome')),
  content jsonb not null,
  created_at timestamptz not null,
  foreign key (facility_id, user_id) references users (facility_id, id)
);
create index on schedule_notices (user_id, created_at);
create index on schedule_notices ((content -> 'shift' ->> 'id')) where kind = 'offer';

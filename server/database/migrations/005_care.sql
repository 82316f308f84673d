create table residents (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facilities,
  department_id uuid,
  name text not null,
  room text not null,
  dob date not null,
  allergies text[] not null default '{}',
  -- Without this flag, an empty allergies array means "not recorded".
  no_known_allergies boolean not null default false,
  -- Every { from, until }, oldest first. Past doses are evaluated against them.
  away_periods jsonb not null default '[]',
  status text not null default 'active' check (status in ('active', 'discharged')),
  discharged_at timestamptz,
  version integer not null default 1,
  unique (facility_id, id),
  foreign key (facility_id, department_id) references departments (facility_id, id),
  constraint residents_allergies check (not no_known_allergies or allergies = '{}'),
  check ((status = 'discharged') = (discharged_at is not null))
);
create index on residents (facility_id, status, id);

create table care_plans (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null,
  resident_id uuid not null,
  diagnosis_code text,
  diagnosis_title text not null,
  goals text[] not null default '{}',
  review_date date not null,
  status text not null default 'active' check (status in ('active', 'closed')),
  version integer not null default 1,
  unique (facility_id, id),
  foreign key (facility_id, resident_id) references residents (facility_id, id)
);
create index on care_plans (facility_id, status, id);
create index on care_plans (resident_id);

create table interventions (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null,
  care_plan_id uuid not null,
  text text not null,
  frequency text not null check (frequency in ('daily', 'shift', 'weekly', 'prn')),
  position integer not null,
  -- The row stays after removal from its plan, since a queued log may still refer to it.
  removed boolean not null default false,
  created_at timestamptz not null,
  unique (facility_id, id),
  foreign key (facility_id, care_plan_id) references care_plans (facility_id, id)
);
create index on interventions (care_plan_id);

create view active_interventions as
select interventions.* from interventions
join care_plans on (care_plans.facility_id, care_plans.id) = (interventions.facility_id, care_plan_id)
where care_plans.status = 'active' and not removed;

create table intervention_logs (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null,
  care_plan_id uuid not null,
  intervention_id uuid not null,
  -- The text that the author saw, which a later edit of the plan does not change.
  intervention_text text not null,
  user_id uuid not null,
  at timestamptz not null,
  received_at timestamptz not null,
  -- The sort key, so that a log with a future time does not hide later ones.
  effective_at timestamptz not null generated always as (least(at, received_at)) stored,
  outcome text not null check (outcome in ('done', 'done_note', 'not_done')),
  note text,
  flags text[] not null default '{}',
  foreign key (facility_id, care_plan_id) references care_plans (facility_id, id),
  foreign key (facility_id, intervention_id) references interventions (facility_id, id),
  foreign key (facility_id, user_id) references users (facility_id, id),
  constraint intervention_logs_note check (outcome <> 'done_note' or note is not null)
);
create index on intervention_logs (facility_id, effective_at, id);
create index on intervention_logs (care_plan_id, effective_at, id);
create index on intervention_logs (intervention_id, effective_at, id);

create trigger append_only before update or delete or truncate on intervention_logs
for each statement execute function reject_modification();

create view latest_intervention_logs as
select intervention.facility_id, intervention.care_plan_id, intervention.id as intervention_id, log.*
from active_interventions as intervention
cross join lateral (
  select id, intervention_text, user_id, at, received_at, effective_at, outcome, note, flags
  from intervention_logs where intervention_id = intervention.id
  order by effective_at desc, id desc limit 1
) as log;

create table appointments (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null,
  resident_id uuid not null,
  type text not null,
  start timestamptz not null,
  place text not null,
  follow_up_of uuid,
  status text not null default 'scheduled' check (status in ('scheduled', 'done', 'cancelled')),
  version integer not null default 1,
  unique (resident_id, id),
  foreign key (facility_id, resident_id) references residents (facility_id, id),
  foreign key (resident_id, follow_up_of) references appointments (resident_id, id)
);
create index on appointments (facility_id, start, id);
create unique index appointments_follow_up on appointments (follow_up_of) where status <> 'cancelled';

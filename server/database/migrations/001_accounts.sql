create extension if not exists btree_gist;

create table facilities (
  id uuid primary key default gen_random_uuid(),
  -- Null until the first administrator completes the setup.
  name text,
  timezone text not null default 'UTC',
  location_enabled boolean not null default false,
  address text,
  lat double precision,
  lng double precision,
  geofence_meters integer not null default 200 check (geofence_meters between 50 and 2000),
  first_weekday integer not null default 1 check (first_weekday between 1 and 7),
  min_rest_hours double precision not null default 11,
  max_consecutive_days integer not null default 6,
  default_weekly_hours double precision not null default 40,
  pay_period text not null default 'biweekly' check (pay_period in ('weekly', 'biweekly', 'monthly')),
  pay_period_anchor date not null default '2024-01-01',
  constraint facilities_position check (not location_enabled or (lat is not null and lng is not null))
);

-- Tables expose (facility_id, id) as a key, so that no foreign key can cross facilities.
create table departments (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facilities,
  name text not null,
  unique (facility_id, id)
);
create unique index departments_name on departments (facility_id, lower(name));

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_uid uuid not null unique default gen_random_uuid(),
  facility_id uuid not null references facilities,
  name text not null,
  email text not null constraint users_email unique,
  role text not null check (role in ('admin', 'manager', 'nurse', 'care_staff')),
  active boolean not null default true,
  invite_pending boolean not null default true,
  phone text,
  -- Null means the facility's default_weekly_hours.
  weekly_hours double precision,
  language text not null default 'en',
  notify_doses boolean not null default true,
  notify_shifts boolean not null default true,
  notify_messages boolean not null default true,
  quiet_off_shift boolean not null default false,
  unique (facility_id, id)
);

create table user_departments (
  facility_id uuid not null,
  user_id uuid not null,
  department_id uuid not null,
  primary key (user_id, department_id),
  foreign key (facility_id, user_id) references users (facility_id, id),
  foreign key (facility_id, department_id) references departments (facility_id, id)
);
create index on user_departments (department_id);

create view user_records as
select users.*,
  array(select department_id from user_departments where user_id = users.id order by 1) as department_ids
from users;

-- Separate from users, so that no query for a user can return a hash.
create table credentials (
  auth_uid uuid primary key references users (auth_uid),
  password_hash text not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash text not null unique,
  previous_token_hash text unique,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table account_codes (
  code_hash text primary key,
  user_id uuid not null references users,
  purpose text not null check (purpose in ('invite', 'reset')),
  -- The address that received the code. Changing the user's address invalidates the code.
  email text not null,
  expires_at timestamptz not null
);
create index on account_codes (user_id);

create table attempt_counters (
  key_hash text primary key,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table audit_events (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  facility_id uuid not null references facilities,
  user_id uuid,
  at timestamptz not null,
  resource text not null,
  record_id uuid not null,
  action text not null,
  before jsonb,
  after jsonb,
  foreign key (facility_id, user_id) references users (facility_id, id)
);
create index on audit_events (facility_id, seq);
create index on audit_events (facility_id, resource, seq);
create index on audit_events (record_id, seq);

create function reject_modification() returns trigger language plpgsql as $$
begin
  raise exception 'table % is append-only', tg_table_name;
end $$;

create trigger append_only before update or delete or truncate on audit_events
for each statement execute function reject_modification();

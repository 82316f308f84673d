create table chat_rooms (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facilities,
  name text,
  department_id uuid,
  -- The two people of a direct room, sorted, so that a pair has one room.
  direct_user_ids uuid[] unique,
  kind text not null generated always as (
    case
      when direct_user_ids is not null then 'direct'
      when department_id is not null then 'department'
      else 'group'
    end
  ) stored,
  last_seq integer not null default 0,
  revision integer not null default 0,
  unique (facility_id, id),
  foreign key (facility_id, department_id) references departments (facility_id, id),
  check ((name is null) = (direct_user_ids is not null))
);
create index on chat_rooms (department_id);

-- Writers lock the room's row first, which orders membership changes with messages.
create table chat_members (
  facility_id uuid not null,
  room_id uuid not null,
  user_id uuid not null,
  -- Messages up to joined_seq count as neither unread nor read.
  joined_seq integer not null,
  read_seq integer not null default 0,
  -- No urgent message up to acknowledged_seq is waiting for this member.
  acknowledged_seq integer not null default 0,
  primary key (room_id, user_id),
  foreign key (facility_id, room_id) references chat_rooms (facility_id, id),
  foreign key (facility_id, user_id) references users (facility_id, id)
);
create index on chat_members (user_id);

create table uploads (
  id uuid primary key,
  facility_id uuid not null,
  uploader_id uuid not null,
  uploaded_at timestamptz not null,
  kind text not null check (kind in ('photo', 'voice', 'audio', 'document')),
  name text not null,
  mime text not null,
  size integer not null,
  width integer,
  height integer,
  duration_sec integer,
  -- Set once the cleanup has found a message for it, so that later runs skip it.
  retained boolean not null default false,
  unique (id, uploader_id),
  foreign key (facility_id, uploader_id) references users (facility_id, id)
);
create index on uploads (uploaded_at) where not retained;

create table chat_messages (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null,
  room_id uuid not null,
  seq integer not null,
  sender_id uuid not null,
  client_id text not null,
  sent_at timestamptz not null,
  kind text not null check (kind in ('text', 'file', 'voice')),
  body text,
  upload_id uuid,
  levels json,
  reply_to_seq integer,
  shift_id uuid,
  shift json,
  urgent boolean not null default false,
  -- When the mails for an unacknowledged urgent message were queued.
  escalated_at timestamptz,
  retracted_at timestamptz,
  revision integer not null default 0,
  search_terms tsvector not null,
  unique (room_id, seq),
  unique (client_id, sender_id, room_id),
  foreign key (facility_id, room_id) references chat_rooms (facility_id, id),
  foreign key (facility_id, sender_id) references users (facility_id, id),
  foreign key (facility_id, shift_id) references shifts (facility_id, id),
  foreign key (upload_id, sender_id) references uploads (id, uploader_id),
  foreign key (room_id, reply_to_seq) references chat_messages (room_id, seq)
);
create index on chat_messages (room_id, revision, seq) where revision > 0;
create index on chat_messages (room_id, reply_to_seq) where reply_to_seq is not null;
create index on chat_messages (room_id, seq) where kind = 'file';
create index on chat_messages (room_id, seq) where urgent;
create index on chat_messages (sent_at) where urgent and escalated_at is null;
create index on chat_messages (upload_id) where upload_id is not null;
-- For the foreign key check when a draft shift is deleted.
create index on chat_messages (shift_id) where shift_id is not null;
-- Search uses the first for a rare word, and walks the second for a common one.
create index on chat_messages using gin (search_terms);
create index on chat_messages (facility_id, sent_at);

create table chat_acknowledgements (
  facility_id uuid not null,
  message_id uuid not null references chat_messages,
  user_id uuid not null,
  at timestamptz not null,
  primary key (message_id, user_id),
  foreign key (facility_id, user_id) references users (facility_id, id)
);

-- Deactivation keeps the membership rows, so that reactivation restores the person's rooms.
create view chat_active_members as
select * from chat_members where (select active from users where users.id = user_id);

-- The sequence numbers of the urgent messages that `member` has yet to acknowledge.
create function list_unacknowledged_seqs(member chat_members) returns setof integer
language sql stable as $$
  select seq from chat_messages
  where room_id = member.room_id and urgent
    and seq > greatest(member.joined_seq, member.acknowledged_seq)
    and sender_id <> member.user_id and retracted_at is null
    and (
      select at from chat_acknowledgements
      where message_id = chat_messages.id and user_id = member.user_id
    ) is null
$$;

create view chat_room_records as
select id, facility_id, kind, name, department_id, last_seq, revision,
  coalesce(
    direct_user_ids,
    array(select user_id from chat_active_members where room_id = chat_rooms.id order by 1)
  ) as member_ids
from chat_rooms;

-- Includes retracted content, which toMessage in server/chat/messageRecords.js removes.
create view chat_message_records as
select message.*,
  case when upload_id is not null then (
    select to_json(uploads) from uploads where id = message.upload_id
  ) end as upload,
  case when reply_to_seq is not null then (
    select json_build_object(
      'id', id, 'seq', seq, 'senderId', sender_id, 'kind', kind, 'body', body,
      'retractedAt', retracted_at,
      'upload', (select json_build_object('name', name) from uploads where id = original.upload_id)
    )
    from chat_messages original
    where room_id = message.room_id and seq = message.reply_to_seq
  ) end as reply_to,
  case when urgent then (
    select json_agg(json_build_object('userId', user_id, 'at', at) order by at)
    from chat_acknowledgements where message_id = message.id
  ) end as acknowledgements
from chat_messages message;

-- Stores `drafts` in order, skipping resends and those of non-members, and notifies `channel`.
-- It is a function so that the statements after the lock see what the lock's previous holder
-- committed, within one round trip.
create function append_chat_messages(
  target_room_id uuid, stored_at timestamptz, drafts json, channel text,
  out first_seq integer, out stored_ids json, out member_ids uuid[]
) language plpgsql as $$
declare
  room chat_rooms;
  stored_count integer;
begin
  select * into room from chat_rooms where id = target_room_id for no key update;
  first_seq := room.last_seq + 1;
  member_ids := array(select user_id from chat_active_members where room_id = room.id);

  with stored as (
    insert into chat_messages (
      id, facility_id, room_id, seq, sender_id, client_id, sent_at, kind, body, upload_id, levels,
      reply_to_seq, shift_id, shift, urgent, search_terms
    )
    select id, room.facility_id, room.id, room.last_seq + row_number() over (order by ordinality),
      "senderId", "clientId", stored_at, kind, body, "uploadId", levels,
      "replyToSeq", "shiftId", shift, urgent, array_to_tsvector("searchTerms")
    from rows from (json_to_recordset(drafts) as (
      id uuid, "senderId" uuid, "clientId" text, kind text, body text,
      "uploadId" uuid, levels json, "replyToSeq" integer, "shiftId" uuid, shift json,
      urgent boolean, "searchTerms" text[]
    )) with ordinality as draft
    -- A scalar subquery stays an index lookup. NOT EXISTS can be planned as a scan of the room.
    where "senderId" = any (member_ids) and (
      select seq from chat_messages
      where client_id = "clientId" and sender_id = "senderId" and room_id = room.id
    ) is null
    returning id
  )
  select coalesce(json_agg(id), '[]'), count(*) into stored_ids, stored_count
  from stored;

  if stored_count > 0 then
    update chat_rooms set last_seq = last_seq + stored_count where id = room.id;
    perform pg_notify(channel, json_build_object(
      'type', 'chat.messagesAdded', 'facilityId', room.facility_id, 'roomId', room.id,
      'firstSeq', first_seq, 'lastSeq', room.last_seq + stored_count
    )::text);
  end if;
end $$;

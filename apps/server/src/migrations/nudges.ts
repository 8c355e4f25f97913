import type { Migration } from '../infra/db/migrate.ts';

/** The hot path: a whole batch of sends, receipts and cancels in one statement and one commit. */
export const nudges: Migration = {
  name: '002-nudges',
  sql: `
create type nudge_event as (item int, user_id uuid, type text, nudge_id uuid);

create function nudge_status(n nudges) returns json language sql stable
return json_build_array(n.rings, n.created_at, n.delivered_at, n.seen_at, n.ack_at, n.cancelled_at);

-- An order for enqueue_pushes.
create function nudge_push(
  id uuid, alert text, sender uuid, recipient uuid, at timestamptz, deadline timestamptz, except_device uuid
) returns jsonb language sql stable
return jsonb_build_object('dueAt', at, 'exceptDeviceId', except_device, 'payload', jsonb_build_object(
  'subject', 'nudge', 'id', id, 'alert', alert, 'round', 0, 'from', sender, 'to', recipient,
  'sentAt', (extract(epoch from at) * 1000)::bigint, 'deadline', (extract(epoch from deadline) * 1000)::bigint
));

-- When the oldest of the pair's last few urgent nudges leaves the hour. Null while there have been fewer.
create function urgent_allowed_at(sender uuid, recipient uuid, per_hour int) returns timestamptz
language plpgsql stable as $$
begin
  return (
    select created_at + interval '1 hour' from nudges where sender_id = sender and recipient_id = recipient and urgent
    order by created_at desc offset per_hour - 1 limit 1
  );
end $$;

-- No two items of a batch share a nudge, an upload or an urgent pair, so each is judged on what is already stored.
create function apply_nudge_batch(
  sends json, envelope_list text, steps json, user_ids uuid[], stepped_ids uuid[],
  at timestamptz, ring interval, urgent_per_hour int
) returns json language plpgsql as $$
declare
  envelopes text[] := string_to_array(envelope_list, ' ');
  sent json;
  stepped json;
  logged json;
  send_events nudge_event[];
  step_events nudge_event[];
  events nudge_event[];
  send_pushes jsonb;
  step_pushes jsonb;
  claims uuid[];
  claimants uuid[];
  queued int := 0;
begin
  if steps is not null then
    user_ids := user_ids || array(select unnest(array[sender_id, recipient_id]) from nudges where id = any(stepped_ids));
  end if;
  -- Each later statement takes a new snapshot, so consent and devices are read after the locks are held.
  perform from user_states where user_id = any(user_ids) order by user_id for no key update;

  if sends is not null then
    with judged as materialized (
      select s.*, s.urgent and c.may_ring as rings, cardinality(me.device_ids) > 1 as has_siblings,
        case when known.id is not null then json_build_array(nudge_status(known), known.keys) end as first_time,
        case
          when (s.device = any(me.device_ids) and not me.suspended) is not true then device_refusal(s.sender, s.device)
          when known.sender_id = s.sender and known.recipient_id = s.recipient then 'repeat'
          when known.id is not null then 'conflict'
          when c.state is distinct from 'accepted' then 'not_connected'
          when s.readers <> cardinality(me.device_ids) + cardinality(them.device_ids)
            or not s.keys ?& (me.device_ids || them.device_ids)::text[] then 'devices_changed'
          when s.media is not null and not exists (
            select from media m where m.id = s.media and m.owner_id = s.sender and m.recipient_id = s.recipient
              and m.uploaded_at is not null and m.nudge_id is null for update
          ) then 'media_missing'
          when s.urgent and urgent_allowed_at(s.sender, s.recipient, urgent_per_hour) > at then 'rate_limited'
          else 'accepted'
        end as outcome
      from json_to_recordset(sends) as s (
        item int, id uuid, sender uuid, device uuid, recipient uuid, kind text, urgent boolean, media uuid,
        keys jsonb, readers int
      )
      left join user_states me on me.user_id = s.sender
      left join user_states them on them.user_id = s.recipient
      left join connections c on c.owner_id = s.recipient and c.other_id = s.sender
      left join nudges known on known.id = s.id
    ), stored as (
      insert into nudges (id, sender_id, recipient_id, created_at, urgent, rings, kind, envelope, keys)
      select id, sender, recipient, at, urgent, rings, kind, envelopes[item + 1], keys
      from judged where outcome = 'accepted'
    )
    select
      json_agg(json_build_array(item, outcome, rings, first_time,
        case when outcome = 'rate_limited' then urgent_allowed_at(sender, recipient, urgent_per_hour) end)),
      array_agg((item, recipient, 'nudge.received', id)::nudge_event) filter (where outcome = 'accepted')
        || array_agg((item, sender, 'nudge.sent', id)::nudge_event) filter (where outcome = 'accepted' and has_siblings),
      jsonb_agg(nudge_push(id, case when rings then 'urgent' else 'normal' end, sender, recipient, at, at + ring, null))
        filter (where outcome = 'accepted' and (select true from devices where user_id = recipient and push is not null limit 1)),
      array_agg(media) filter (where outcome = 'accepted' and media is not null),
      array_agg(id) filter (where outcome = 'accepted' and media is not null)
    into sent, send_events, send_pushes, claims, claimants from judged;

    if claims is not null then
      update media set nudge_id = claimants[array_position(claims, id)] where id = any(claims);
    end if;
  end if;

  if steps is not null then
    with judged as materialized (
      select s.*, n.sender_id, n.recipient_id, n.rings, n.created_at, next.*,
        case when (s.device = any(me.device_ids) and not me.suspended) is not true
          then device_refusal(s.caller, s.device) end as refusal,
        allowed,
        allowed and (next.delivered_at, next.seen_at, next.ack_at, next.cancelled_at)
          is distinct from (n.delivered_at, n.seen_at, n.ack_at, n.cancelled_at) as changes,
        allowed and n.rings and at < n.created_at + ring and coalesce(n.ack_at, n.cancelled_at) is null
          and s.state in ('acknowledged', 'cancelled') as stops,
        s.state = 'cancelled' or s.native or cardinality(me.device_ids) > 1 as tells_recipient
      from json_to_recordset(steps) as s (item int, id uuid, caller uuid, device uuid, native boolean, state text)
      left join user_states me on me.user_id = s.caller
      left join nudges n on n.id = s.id
      left join connections c on c.owner_id = n.recipient_id and c.other_id = n.sender_id,
      lateral (select coalesce(
        s.device = any(me.device_ids) and not me.suspended and c.state = 'accepted'
          and s.caller = case s.state when 'cancelled' then n.sender_id else n.recipient_id end, false
      ) as allowed) consent,
      lateral (select
        coalesce(n.delivered_at, case when s.state <> 'cancelled' then at end) as delivered_at,
        coalesce(n.seen_at, case when s.state in ('seen', 'acknowledged') then at end) as seen_at,
        coalesce(n.ack_at, case when s.state = 'acknowledged' then at end) as ack_at,
        coalesce(n.cancelled_at, case when s.state = 'cancelled' and n.ack_at is null then at end) as cancelled_at
      ) next
    ), saved as (
      update nudges n
      set delivered_at = j.delivered_at, seen_at = j.seen_at, ack_at = j.ack_at, cancelled_at = j.cancelled_at
      from judged j where n.id = j.id and j.changes
    )
    select
      json_agg(json_build_array(item, id, refusal,
        case when allowed then json_build_array(rings, created_at, delivered_at, seen_at, ack_at, cancelled_at) end)),
      array_agg((item, sender_id, 'nudge.status', id)::nudge_event) filter (where changes)
        || array_agg((item, recipient_id, 'nudge.status', id)::nudge_event) filter (where changes and tells_recipient),
      jsonb_agg(nudge_push(id, 'stop', sender_id, recipient_id, at, created_at + ring, device)) filter (where stops)
    into stepped, step_events, step_pushes from judged;
  end if;

  events := send_events || step_events;
  if cardinality(events) = 1 then
    select json_build_array(json_build_array(e.user_id, e.seq, e.type, e.subject_id)) into logged
    from append_events(array[events[1].user_id], array[events[1].type], array[events[1].nudge_id], at) e;
  elsif events is not null then
    select json_agg(json_build_array(e.user_id, e.seq, e.type, e.subject_id)) into logged
    from (
      select array_agg(user_id) as users, array_agg(type) as types, array_agg(nudge_id) as subjects
      from (select * from unnest(events) order by item) in_order
    ) batch, append_events(users, types, subjects, at) e;
  end if;
  if send_pushes is not null then queued := enqueue_pushes(send_pushes); end if;
  if step_pushes is not null then queued := queued + enqueue_pushes(step_pushes); end if;

  return json_build_object('sent', sent, 'stepped', stepped, 'logged', logged, 'queued', queued);
end $$;
`,
};

import type { Migration } from '../infra/db/migrate.ts';

/**
 * A whole batch of sends, receipts and cancels in one statement and one commit. It takes and gives columns, because
 * reading and writing a JSON object for each entry costs Postgres as much as storing it.
 * `append_events` and `apply_nudge_batch` are left for the nodes of a cluster that have not been upgraded yet.
 */
export const hotPath: Migration = {
  name: '007-hot-path',
  sql: `
-- Gives each event the next number of its user's log, in the order given. A user who is gone gets null.
create function log_events(user_ids uuid[], types text[], subject_ids uuid[], at timestamptz) returns bigint[]
language plpgsql as $$
declare
  owners uuid[];
  heads bigint[];
  seqs bigint[];
  owner int;
begin
  -- A lone event skips the grouping, whose set-up takes longer than the writes.
  if cardinality(user_ids) = 1 then
    update user_states set head = head + 1 where user_id = user_ids[1] returning array[head] into seqs;
    if not found then return '{null}'; end if;
    insert into events values (user_ids[1], seqs[1], at, subject_ids[1], types[1]);
    return seqs;
  end if;

  with moved as (
    update user_states s set head = head + added
    from (select user_id, count(*) as added from unnest(user_ids) user_id group by 1) g where s.user_id = g.user_id
    returning s.user_id, head - added as head
  )
  select array_agg(user_id), array_agg(head) into owners, heads from (select * from moved order by user_id) sorted;
  for place in 1..cardinality(user_ids) loop
    -- A binary search.
    owner := width_bucket(user_ids[place], owners);
    if owners[owner] = user_ids[place] then
      heads[owner] := heads[owner] + 1;
      seqs[place] := heads[owner];
    else
      seqs[place] := null;
    end if;
  end loop;
  insert into events select user_ids[place], seqs[place], at, subject_ids[place], types[place]
  from generate_series(1, cardinality(seqs)) place where seqs[place] is not null;
  return seqs;
end $$;

-- The next three are functions so that a batch which does not need them does not set them up.
create function claim_upload(upload uuid, nudge uuid, sender uuid, recipient uuid) returns boolean language plpgsql as $$
begin
  update media set nudge_id = nudge
  where id = upload and owner_id = sender and recipient_id = recipient and uploaded_at is not null and nudge_id is null;
  return found;
end $$;

create function first_send(nudge uuid) returns json language plpgsql stable as $$
begin
  return (select json_build_array(nudge_status(n), keys) from nudges n where id = nudge);
end $$;

create function push_order(
  id uuid, alert text, sender uuid, recipient uuid, at timestamptz, deadline timestamptz, except_device uuid
) returns jsonb language plpgsql stable as $$
begin
  return nudge_push(id, alert, sender, recipient, at, deadline, except_device);
end $$;

-- An entry is one place in each array and list. A send has a recipient, and its action is its kind; any other is a step.
-- No two entries share a nudge, an upload or an urgent pair, so each is judged on what is already stored.
create function apply_nudge_entries(
  nudge_ids uuid[], callers uuid[], caller_devices uuid[], recipients uuid[], uploads uuid[], stepped_ids uuid[],
  action_list text, envelope_list text, key_list text, urgents boolean[], natives boolean[],
  at timestamptz, ring interval, urgent_per_hour int
) returns json language plpgsql as $$
declare
  actions text[] := string_to_array(action_list, ' ');
  envelopes text[] := string_to_array(envelope_list, ' ');
  key_lists text[] := string_to_array(key_list, ' ');
  user_ids uuid[] := callers || recipients;
  sent json;
  stepped json;
  logged json;
  events nudge_event[];
  send_pushes jsonb;
  step_pushes jsonb;
  queued int := 0;
begin
  if stepped_ids is not null then
    user_ids := user_ids || array(select unnest(array[sender_id, recipient_id]) from nudges where id = any(stepped_ids));
  end if;
  -- Each later statement takes a new snapshot, so consent and devices are read after the locks are held.
  perform from user_states where user_id = any(user_ids) order by user_id for no key update;

  if envelope_list is not null then
    with judged as materialized (
      select s.place, s.id, s.sender, s.recipient, s.keys, urgents[place] and c.may_ring as rings,
        cardinality(me.device_ids) > 1 as has_siblings,
        case
          when (caller_devices[place] = any(me.device_ids) and not me.suspended) is not true
            then device_refusal(s.sender, caller_devices[place])
          when known.sender_id = s.sender and known.recipient_id = s.recipient then 'repeat'
          when known.id is not null then 'conflict'
          when c.state is distinct from 'accepted' then 'not_connected'
          when (cardinality(pairs) = 2 * cardinality(me.device_ids || them.device_ids)
            and s.keys ?& (me.device_ids || them.device_ids)::text[]) is not true then 'devices_changed'
          when urgents[place] and urgent_allowed_at(s.sender, s.recipient, urgent_per_hour) > at then 'rate_limited'
          when uploads[place] is not null and not claim_upload(uploads[place], s.id, s.sender, s.recipient)
            then 'media_missing'
          else 'accepted'
        end as outcome
      from (
        select place, nudge_ids[place] as id, callers[place] as sender, recipients[place] as recipient,
          string_to_array(key_lists[place], ',') as pairs, jsonb_object(string_to_array(key_lists[place], ',')) as keys
        from generate_series(1, cardinality(nudge_ids)) place where recipients[place] is not null offset 0
      ) s
      left join user_states me on me.user_id = s.sender
      left join user_states them on them.user_id = s.recipient
      left join connections c on c.owner_id = s.recipient and c.other_id = s.sender
      left join nudges known on known.id = s.id
    ), stored as (
      insert into nudges (id, sender_id, recipient_id, created_at, urgent, rings, kind, envelope, keys)
      select id, sender, recipient, at, urgents[place], rings, actions[place], envelopes[place], keys
      from judged where outcome = 'accepted'
    )
    select
      json_build_array(array_agg(place), array_agg(outcome), array_agg(rings), array_agg(case outcome
        when 'repeat' then first_send(id)
        when 'rate_limited' then to_json(urgent_allowed_at(sender, recipient, urgent_per_hour)) end)),
      array_agg((place, recipient, 'nudge.received', id)::nudge_event) filter (where outcome = 'accepted')
        || array_agg((place, sender, 'nudge.sent', id)::nudge_event) filter (where outcome = 'accepted' and has_siblings),
      jsonb_agg(push_order(id, case when rings then 'urgent' else 'normal' end, sender, recipient, at, at + ring, null))
        filter (where outcome = 'accepted' and (select true from devices where user_id = recipient and push is not null limit 1))
    into sent, events, send_pushes from judged;
  end if;

  if stepped_ids is not null then
    with judged as materialized (
      select place, n.id, n.sender_id, n.recipient_id, n.created_at, next.*,
        case when allowed then n.rings end as rings,
        case when (s.device = any(me.device_ids) and not me.suspended) is not true
          then device_refusal(s.caller, s.device) end as refusal,
        allowed and (next.delivered_at, next.seen_at, next.ack_at, next.cancelled_at)
          is distinct from (n.delivered_at, n.seen_at, n.ack_at, n.cancelled_at) as changes,
        allowed and n.rings and at < n.created_at + ring and coalesce(n.ack_at, n.cancelled_at) is null
          and s.state in ('acknowledged', 'cancelled') as stops,
        s.state = 'cancelled' or natives[place] or cardinality(me.device_ids) > 1 as tells_recipient
      from (
        select place, callers[place] as caller, caller_devices[place] as device, actions[place] as state
        from generate_series(1, cardinality(nudge_ids)) place where recipients[place] is null offset 0
      ) s
      left join user_states me on me.user_id = s.caller
      left join nudges n on n.id = nudge_ids[place]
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
      json_build_array(array_agg(place), array_agg(refusal), array_agg(rings),
        array_agg(array[created_at, delivered_at, seen_at, ack_at, cancelled_at])),
      events || array_agg((place, sender_id, 'nudge.status', id)::nudge_event) filter (where changes)
        || array_agg((place, recipient_id, 'nudge.status', id)::nudge_event) filter (where changes and tells_recipient),
      jsonb_agg(push_order(id, 'stop', sender_id, recipient_id, at, created_at + ring, caller_devices[place]))
        filter (where stops)
    into stepped, events, step_pushes from judged;
  end if;

  if cardinality(events) = 1 then
    logged := json_build_array(array[events[1].item], array[events[1].user_id], array[events[1].type],
      log_events(array[events[1].user_id], array[events[1].type], array[events[1].nudge_id], at));
  elsif events is not null then
    select json_build_array(array_agg(item), array_agg(user_id), array_agg(type),
      log_events(array_agg(user_id), array_agg(type), array_agg(nudge_id), at))
    into logged from (select * from unnest(events) order by item) in_order;
  end if;
  if send_pushes is not null then queued := enqueue_pushes(send_pushes); end if;
  if step_pushes is not null then queued := queued + enqueue_pushes(step_pushes); end if;

  return json_build_object('sent', sent, 'stepped', stepped, 'logged', logged, 'queued', queued);
end $$;
`,
};

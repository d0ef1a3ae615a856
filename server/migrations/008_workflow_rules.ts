import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    -- Raises unless the current user may ever request the action on this record, in any status.
    create function app.check_actor(target quality_records, action_name text) returns void
    language plpgsql set search_path = '' as $$
    declare
      user_role text := app.get_role(target.project_id);
      last_action public.approval_actions;
    begin
      if action_name = 'submit' then
        perform app.check_record_author(target);
        return;
      end if;

      if not exists (
        select from public.record_transitions
        where requested_action = action_name and actor_role = user_role
      ) then
        perform app.raise_error('forbidden', format('role %s cannot %s', user_role, action_name));
      end if;

      -- Reachable only by a contractor who has since become a supervisor.
      select * into last_action from public.approval_actions
      where record_id = target.id order by record_version desc limit 1;
      if user_role = 'supervisor'
        and last_action.actor_role = 'contractor'
        and last_action.actor_id = app.get_user_id()
      then
        perform app.raise_error('self_decision', format(
          'the caller cannot decide on their own %s of record %s', last_action.action, target.id
        ));
      end if;
    end $$;

    create function app.get_transition(target quality_records, action_name text)
    returns record_transitions language plpgsql set search_path = '' as $$
    declare
      transition public.record_transitions;
    begin
      select record_transitions.* into transition
      from public.record_transitions join public.record_types using (workflow)
      where type = target.type and from_status = target.status and requested_action = action_name;
      if not found then
        perform app.raise_error('invalid_transition', format(
          'action %s is not allowed on type %s in status %s', action_name, target.type, target.status
        ));
      end if;
      return transition;
    end $$;

    -- Raises with every field that a draft may lack but a submission must have.
    create function app.check_submission(target quality_records) returns void
    language plpgsql set search_path = '' as $$
    declare
      field_errors jsonb;
    begin
      select jsonb_object_agg(field_path, message) into field_errors from (
        select 'extra.' || extra_key, 'is required to submit'
        from public.record_types, unnest(required_extra_keys) as extra_key
        where type = target.type
          and (app.trim_text(target.extra ->> extra_key) = '' or target.extra -> extra_key = '[]')
        union all
        select format('checkpoints.%s.result', ordinality - 1), 'must be pass, fail or na'
        from jsonb_array_elements(target.checkpoints) with ordinality
        where coalesce(value ->> 'result', '') not in ('pass', 'fail', 'na')
        union all
        select 'extra.endAt', 'must be after startAt'
        where target.type = 'standby'
          and (target.extra ->> 'endAt')::timestamptz <= (target.extra ->> 'startAt')::timestamptz
        union all
        -- Screens and PDFs present each link as what its name says, so it has to be that.
        select 'extra.' || link.extra_key, 'must refer to ' || link.description
        from (values
          ('briefingRecordId', target.briefing_record_id, '{briefing}', false, 'a briefing'),
          ('sampleRecordId', target.sample_record_id, '{firstPiece}', true, 'an approved firstPiece'),
          ('sourceRecordId', target.source_record_id, '{patrol,standby}', false, 'a patrol or standby')
        ) as link (extra_key, record_id, allowed_types, requires_approval, description)
        join public.quality_records as linked on linked.id = link.record_id
        where linked.type <> all (link.allowed_types::text[])
          or (link.requires_approval and linked.status <> 'approved')
      ) as errors (field_path, message);

      if field_errors is not null then
        perform app.raise_error(
          'validation_failed',
          format('record %s is incomplete: %s', target.id, field_errors),
          jsonb_build_object('fields', field_errors)
        );
      end if;
    end $$;

    create function app.has_failed_test_item(target quality_records) returns boolean
    language sql immutable
    return (target).type = 'completionTest' and (target).extra @> '{"testItems": [{"passed": false}]}';

    create function app.check_approval(target quality_records, trimmed_comment text) returns void
    language plpgsql set search_path = '' as $$
    begin
      if target.type = 'concealedWork' and not exists (
        select from public.attachments where record_id = target.id and kind = 'photo' and not is_removed
      ) then
        perform app.raise_error('photo_required', 'a concealedWork record needs at least 1 photo');
      end if;

      if app.has_failed_test_item(target) and char_length(trimmed_comment) < 5 then
        perform app.raise_error('override_comment_required', format(
          'approving a failed test item needs a comment of at least 5 characters, received %s',
          char_length(trimmed_comment)
        ));
      end if;
    end $$;
  `);
}

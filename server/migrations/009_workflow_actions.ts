import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    -- The counter row stays locked until commit and rolls back with the submission: no gaps.
    create function app.allocate_serial_no(target quality_records) returns text
    language plpgsql set search_path = '' as $$
    declare
      digits text;
    begin
      insert into public.serial_counters (project_id, type, last_number)
      values (target.project_id, target.type, 1)
      on conflict (project_id, type) do update set last_number = serial_counters.last_number + 1
      returning last_number into digits;

      return (select serial_prefix from public.record_types where type = target.type)
        || '-' || lpad(digits, greatest(4, length(digits)), '0');
    end $$;

    create function app.build_snapshot(target quality_records, attachment_ids uuid[]) returns jsonb
    language plpgsql stable set search_path = '' as $$
    declare
      content_snapshot jsonb;
    begin
      select jsonb_build_object(
        'title', target.title,
        'description', target.description,
        'workItemId', target.work_item_id,
        'workItemPath', array_remove(array[grandparent.name, parent.name, item.name], null),
        'alignment', item.alignment,
        'stakeFrom', target.stake_from,
        'stakeTo', target.stake_to,
        'occurredAt', app.format_timestamp(target.occurred_at),
        'lat', target.lat,
        'lng', target.lng,
        'dueAt', app.format_timestamp(target.due_at),
        'checkpoints', target.checkpoints,
        'extra', app.get_record_extra(target.type, target.extra, target.reply_text),
        'attachments', array(
          select jsonb_build_object('id', id, 'caption', caption)
          from public.attachments where id = any (attachment_ids) order by sort_index
        )
      ) into content_snapshot
      from public.work_items as item
      left join public.work_items as parent on parent.id = item.parent_id
      left join public.work_items as grandparent on grandparent.id = parent.parent_id
      where item.id = target.work_item_id;
      return content_snapshot;
    end $$;

    -- The only way to change a status, assign a serial number or add a timeline row.
    -- It judges in the API's order: visibility, role, version, rules.
    create function app.apply_record_action(
      target_record_id uuid,
      action_name text,
      expected_version integer,
      action_comment text default '',
      listed_attachment_ids uuid[] default null,
      attachment_captions jsonb default '{}'
    ) returns void language plpgsql security definer set search_path = '' as $$
    declare
      target public.quality_records := app.lock_visible_record(target_record_id);
      trimmed_comment text := app.trim_text(action_comment);
      transition public.record_transitions;
      submitted_ids uuid[] := '{}';
      content_snapshot jsonb;
    begin
      perform app.check_actor(target, action_name);

      if expected_version is distinct from target.version then
        perform app.raise_error('version_conflict', format(
          'version must be %s, received %s', target.version, expected_version
        ));
      end if;

      transition := app.get_transition(target, action_name);

      if char_length(trimmed_comment) < transition.min_comment_length then
        perform app.raise_error('comment_required', format(
          'comment must have at least %s characters, received %s',
          transition.min_comment_length, char_length(trimmed_comment)
        ));
      end if;

      if action_name = 'submit' then
        perform app.check_submission(target);
        submitted_ids := app.submit_attachments(
          target.id, 'submission', listed_attachment_ids, attachment_captions
        );
        content_snapshot := app.build_snapshot(target, submitted_ids);
        target.serial_no := coalesce(target.serial_no, app.allocate_serial_no(target));
      elsif action_name = 'reply' then
        submitted_ids := app.submit_attachments(
          target.id, 'reply', listed_attachment_ids, attachment_captions
        );
        target.reply_text := trimmed_comment;
      elsif action_name = 'approve' then
        perform app.check_approval(target, trimmed_comment);
      end if;

      update public.quality_records
      set status = transition.to_status, serial_no = target.serial_no, reply_text = target.reply_text
      where id = target.id
      returning version into target.version;

      insert into public.approval_actions (
        project_id, record_id, record_version,
        actor_id, actor_name, actor_role,
        action, comment, attachment_ids, snapshot,
        is_override
      ) values (
        target.project_id, target.id, target.version,
        app.get_user_id(), app.get_user_name(), app.get_role(target.project_id),
        transition.logged_action, trimmed_comment, submitted_ids, content_snapshot,
        action_name = 'approve' and app.has_failed_test_item(target)
      );
    end $$;

    grant execute on function app.apply_record_action to kilopost_app;
  `);
}

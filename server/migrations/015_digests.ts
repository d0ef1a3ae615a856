import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    alter table users add column next_digest_at timestamptz not null default now();

    -- A timeline entry that a member has not yet been e-mailed about.
    create table notifications (
      id bigint generated always as identity primary key,
      membership_id uuid not null references memberships,
      action_id uuid not null references approval_actions,
      -- The role in which the member must act, or null for a final decision.
      required_role text
    );
    create index on notifications (membership_id);
    alter table notifications enable row level security;

    create function app.enqueue_notifications() returns trigger
    language plpgsql security definer set search_path = '' as $$
    begin
      insert into public.notifications (membership_id, action_id, required_role)
      select memberships.id, new.id, case
        when record.status in ('submitted', 'replied') then 'supervisor'
        when record.status in ('returned', 'issued') then 'contractor'
      end
      from public.quality_records as record join public.memberships using (project_id)
      where record.id = new.record_id
        and memberships.status = 'active'
        and user_id <> new.actor_id
        and case record.status
          when 'submitted' then role = 'supervisor'
          when 'replied' then role = 'supervisor'
          when 'issued' then role = 'contractor'
          when 'closed' then user_id in (
            select actor_id from public.approval_actions
            where record_id = record.id and action in ('submit', 'reply')
          )
          else user_id = record.created_by
        end;
      return null;
    end $$;
    create trigger enqueue_notifications after insert on approval_actions
      for each row execute function app.enqueue_notifications();

    -- The notifications that are still true, for recipients who may and want to receive them.
    create view app.deliverable_notifications as
    select notifications.*, memberships.user_id
    from notifications
    join memberships on memberships.id = notifications.membership_id
    join users on users.id = memberships.user_id
    join projects on projects.id = memberships.project_id
    join approval_actions as action on action.id = notifications.action_id
    where memberships.status = 'active'
      and users.is_digest_enabled
      and (required_role is null or (required_role = memberships.role and not projects.archived))
      and not exists (
        select from approval_actions as later_action
        where later_action.record_id = action.record_id
          and later_action.record_version > action.record_version
      );

    -- The next two functions serve the mail job, and match nothing in a signed-in user's transaction.

    -- Returns the next due digest, or null. Claiming starts the user's 15 minutes, so a digest
    -- that is not completed is retried after them.
    create function app.claim_digest() returns jsonb
    language sql security definer set search_path = '' as $$
      with due_user as (
        select id from public.users
        where next_digest_at <= now()
          and id in (select user_id from app.deliverable_notifications)
          and app.get_user_id() is null
        order by next_digest_at limit 1
        for no key update skip locked
      )
      update public.users set next_digest_at = now() + interval '15 minutes'
      where id = (select id from due_user)
      returning jsonb_build_object('email', email, 'language', language, 'notifications', array(
        select jsonb_build_object(
          'id', notification.id,
          'isWaiting', notification.required_role is not null,
          'projectName', projects.name,
          'serialNo', record.serial_no,
          'title', record.title,
          'stakeFrom', work_items.alignment || record.stake_from,
          'status', record.status,
          'action', action.action,
          'actorName', action.actor_name,
          'comment', action.comment
        )
        from app.deliverable_notifications as notification
        join public.approval_actions as action on action.id = notification.action_id
        join public.quality_records as record on record.id = action.record_id
        join public.work_items on work_items.id = record.work_item_id
        join public.projects on projects.id = record.project_id
        where notification.user_id = users.id
        order by notification.id
      ));
    $$;

    create function app.complete_digest(notification_ids bigint[]) returns void
    language sql security definer set search_path = '' as $$
      delete from public.notifications where id = any (notification_ids) and app.get_user_id() is null;
    $$;

    grant execute on function app.claim_digest, app.complete_digest to kilopost_app;
  `);
}

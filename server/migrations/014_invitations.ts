import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    -- Removal is final, so that a delayed role change readmits nobody. A new invitation is a new row.
    create function app.reject_removed_membership_update() returns trigger language plpgsql as $$
    begin
      perform app.raise_error('member_removed', format('member %s was removed', old.id));
    end $$;
    create trigger reject_removed_membership_update before update on memberships
      for each row when (old.status = 'removed')
      execute function app.reject_removed_membership_update();

    create table invitation_mails (
      membership_id uuid primary key references memberships,
      inviter_id uuid not null default app.get_user_id() references users,
      -- Null when nothing is left to send.
      due_at timestamptz default now(),
      attempt_count integer not null default 0,
      sent_at timestamptz
    );
    create index on invitation_mails (due_at) where due_at is not null;
    alter table invitation_mails enable row level security;

    create function app.enqueue_invitation_mail() returns trigger
    language plpgsql security definer set search_path = '' as $$
    begin
      insert into public.invitation_mails (membership_id) values (new.id);
      return null;
    end $$;
    create trigger enqueue_invitation_mail after insert on memberships
      for each row when (new.status = 'invited') execute function app.enqueue_invitation_mail();

    -- However often it is called, a membership gets at most one e-mail a minute.
    create function app.requeue_invitation_mail(target_membership_id uuid) returns void
    language sql security definer set search_path = '' as $$
      insert into public.invitation_mails (membership_id)
      select id from public.memberships
      where id = target_membership_id and status = 'invited' and app.get_role(project_id) = 'admin'
      on conflict (membership_id) do update set
        inviter_id = excluded.inviter_id,
        due_at = greatest(now(), invitation_mails.sent_at + interval '1 minute'),
        attempt_count = 0;
    $$;

    -- The next two functions serve the mail job, and match nothing in a signed-in user's transaction.

    -- Returns the next due invitation, or null. Claiming schedules the retry (2 minutes, doubling up
    -- to an hour), which also hides the row from other processes while this one sends it.
    create function app.claim_invitation_mail() returns jsonb
    language sql security definer set search_path = '' as $$
      with due_mail as (
        select membership_id
        from public.invitation_mails join public.memberships on memberships.id = membership_id
        where due_at <= now() and status <> 'removed' and app.get_user_id() is null
        order by due_at limit 1
        for update of invitation_mails skip locked
      ), claimed_mail as (
        update public.invitation_mails set
          due_at = now() + least(interval '2 minutes' * 2 ^ least(attempt_count, 5), interval '1 hour'),
          attempt_count = attempt_count + 1
        where membership_id = (select membership_id from due_mail)
        returning membership_id, inviter_id
      )
      select jsonb_build_object(
        'membershipId', memberships.id,
        'email', memberships.invite_email,
        'role', memberships.role,
        'language', coalesce(recipient.language, inviter.language),
        'inviterName', coalesce(nullif(inviter.display_name, ''), inviter.email),
        'projectName', projects.name,
        'projectCode', projects.code,
        'startStake', projects.start_stake,
        'endStake', projects.end_stake
      )
      from claimed_mail
      join public.memberships on memberships.id = claimed_mail.membership_id
      join public.projects on projects.id = memberships.project_id
      join public.users as inviter on inviter.id = claimed_mail.inviter_id
      left join public.users as recipient on recipient.email = memberships.invite_email;
    $$;

    create function app.complete_invitation_mail(target_membership_id uuid) returns void
    language sql security definer set search_path = '' as $$
      update public.invitation_mails set due_at = null, sent_at = now()
      where membership_id = target_membership_id and app.get_user_id() is null;
    $$;

    grant execute on function
      app.requeue_invitation_mail, app.claim_invitation_mail, app.complete_invitation_mail
    to kilopost_app;
  `);
}

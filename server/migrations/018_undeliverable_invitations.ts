import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    -- A column of the membership, so that the change feed carries it. No grant allows writing it.
    alter table memberships add column is_invitation_undeliverable boolean not null default false;

    -- Ends the retries of an invitation that the mail server has refused permanently. It serves the
    -- mail job, and matches nothing in a signed-in user's transaction.
    create function app.abandon_invitation_mail(target_membership_id uuid) returns void
    language sql security definer set search_path = '' as $$
      select app.complete_invitation_mail(target_membership_id);
      update public.memberships set is_invitation_undeliverable = true
      where id = target_membership_id and status = 'invited' and app.get_user_id() is null;
    $$;
    grant execute on function app.abandon_invitation_mail to kilopost_app;

    -- However often it is called, a membership gets at most one e-mail a minute.
    create or replace function app.requeue_invitation_mail(target_membership_id uuid) returns void
    language sql security definer set search_path = '' as $$
      with queued_mail as (
        insert into public.invitation_mails (membership_id)
        select id from public.memberships
        where id = target_membership_id and status = 'invited' and app.get_role(project_id) = 'admin'
        on conflict (membership_id) do update set
          inviter_id = excluded.inviter_id,
          due_at = greatest(now(), invitation_mails.sent_at + interval '1 minute'),
          attempt_count = 0
        returning membership_id
      )
      update public.memberships set is_invitation_undeliverable = false
      where id = (select membership_id from queued_mail) and is_invitation_undeliverable;
    $$;
  `);
}

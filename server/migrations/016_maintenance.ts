import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    create function app.delete_expired_rows() returns void
    language sql security definer set search_path = '' as $$
      -- For a day, a late attempt is told that its code expired, instead of that it is wrong.
      delete from public.sign_in_codes where expires_at < now() - interval '1 day';
      delete from public.passkey_challenges where expires_at < now();
      delete from public.sessions where last_used_at < now() - interval '60 days';
      delete from public.rate_limits where expire < extract(epoch from now()) * 1000;
      delete from public.notifications where not exists (
        select from app.deliverable_notifications as deliverable where deliverable.id = notifications.id
      );
    $$;

    create function app.list_applied_migrations() returns text[]
    language sql stable security definer set search_path = '' as $$
      select array(select name from public.knex_migrations);
    $$;

    grant execute on function app.delete_expired_rows, app.list_applied_migrations to kilopost_app;
  `);
}

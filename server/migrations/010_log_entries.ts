import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    create table log_entries (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      project_id uuid not null references projects,
      author_id uuid not null default app.get_user_id() references users,
      author_name text not null default app.get_user_name(),
      date date not null,
      utc_offset_minutes integer not null default 0 check (utc_offset_minutes between -720 and 840),
      weather text not null default '',
      temperature_c double precision check (temperature_c between -100 and 100),
      activities text not null default '',
      problems text not null default '',
      actions text not null default '',
      updated_at timestamptz(3) not null default now(),
      version integer not null default 1,
      constraint log_entries_date_key unique (project_id, author_id, date)
    );
    create index on log_entries (project_id, sequence_number);

    alter table log_entries enable row level security;
    grant select,
      insert (id, project_id),
      insert (date, utc_offset_minutes, weather, temperature_c, activities, problems, actions),
      update (date, utc_offset_minutes, weather, temperature_c, activities, problems, actions)
      on log_entries to kilopost_app;
    create policy select_as_admin_or_supervisor on log_entries for select
      using (project_id = any ((select app.get_project_ids('{admin,supervisor}'))::uuid[]));
    create policy insert_as_supervisor on log_entries for insert
      with check (project_id = any ((select app.get_project_ids('{supervisor}'))::uuid[]));
    create policy update_as_author on log_entries for update using (
      author_id = app.get_user_id()
      and project_id = any ((select app.get_project_ids('{supervisor}'))::uuid[])
    );

    create function app.check_log_entry_date() returns trigger language plpgsql as $$
    declare
      author_date date := now() at time zone 'UTC' + make_interval(mins => new.utc_offset_minutes);
    begin
      if new.date > author_date then
        perform app.raise_field_error('date', format('must not be after %s', author_date));
      end if;
      return null;
    end $$;
    create trigger check_log_entry_date after insert or update on log_entries
      for each row execute function app.check_log_entry_date();
    create trigger increment_version
      before update of date, utc_offset_minutes, weather, temperature_c, activities, problems, actions
      on log_entries for each row execute function app.increment_version();
    create trigger check_project_writable after insert or update on log_entries
      for each row execute function app.check_project_writable();
  `);
}

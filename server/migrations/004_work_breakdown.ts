import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    create table work_items (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      project_id uuid not null references projects,
      parent_id uuid,
      level text not null check (level in ('unit', 'subunit', 'item')),
      name text not null check (name <> ''),
      stake_from app.stake not null,
      stake_to app.stake not null,
      code text not null default '',
      alignment text not null default '',
      work_process text not null default '',
      archived boolean not null default false,
      updated_at timestamptz(3) not null default now(),
      version integer not null default 1,
      unique (project_id, id),
      constraint work_items_parent_fkey
        foreign key (project_id, parent_id) references work_items (project_id, id),
      check (app.get_stake_meters(stake_from) <= app.get_stake_meters(stake_to))
    );
    create index on work_items (project_id, sequence_number);
    create index on work_items (parent_id);

    alter table work_items enable row level security;
    grant select, delete,
      insert (id, project_id, level),
      insert (parent_id, name, stake_from, stake_to, code, alignment, work_process, archived),
      update (parent_id, name, stake_from, stake_to, code, alignment, work_process, archived)
      on work_items to kilopost_app;
    create policy select_as_member on work_items for select
      using (project_id = any ((select app.get_project_ids())::uuid[]));
    create policy write_as_admin on work_items
      using (project_id = any ((select app.get_project_ids('{admin}'))::uuid[]));

    -- A parent has a higher level and a level never changes, so the tree has no cycles.
    create function app.check_work_item_parent() returns trigger language plpgsql as $$
    declare
      parent_level text := (select level from public.work_items where id = new.parent_id);
    begin
      if new.level = 'unit' and new.parent_id is not null then
        perform app.raise_field_error('parentId', 'must be null for a unit');
      elsif new.level = 'subunit' and parent_level is distinct from 'unit' then
        perform app.raise_field_error('parentId', 'must refer to a unit');
      elsif new.level = 'item' and (parent_level is null or parent_level = 'item') then
        perform app.raise_field_error('parentId', 'must refer to a unit or a subunit');
      end if;
      return null;
    end $$;
    create trigger check_work_item_parent after insert or update of parent_id on work_items
      for each row execute function app.check_work_item_parent();
    create trigger increment_version before update on work_items
      for each row execute function app.increment_version();
    create trigger check_project_writable after insert or update or delete on work_items
      for each row execute function app.check_project_writable();

    create table work_teams (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      project_id uuid not null references projects,
      name text not null check (app.get_name_key(name) <> ''),
      leader text not null default '',
      work_processes text[] not null default '{}',
      roster jsonb not null default '[]' check (jsonb_typeof(roster) = 'array'),
      archived boolean not null default false,
      updated_at timestamptz(3) not null default now(),
      version integer not null default 1
    );
    create unique index work_teams_name_key on work_teams (project_id, app.get_name_key(name));

    alter table work_teams enable row level security;
    grant select, delete,
      insert (id, project_id, name, leader, work_processes, roster, archived),
      update (name, leader, work_processes, roster, archived)
      on work_teams to kilopost_app;
    create policy select_as_member on work_teams for select
      using (project_id = any ((select app.get_project_ids())::uuid[]));
    create policy write_as_admin_or_contractor on work_teams
      using (project_id = any ((select app.get_project_ids('{admin,contractor}'))::uuid[]));

    create trigger increment_version before update on work_teams
      for each row execute function app.increment_version();
    create trigger check_project_writable after insert or update or delete on work_teams
      for each row execute function app.check_project_writable();

    create table work_processes (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      project_id uuid not null references projects,
      name text not null check (app.get_name_key(name) <> ''),
      method text not null default '',
      quality_requirements text not null default '',
      safety_measures text not null default '',
      checkpoints text[] not null default '{}',
      measurements jsonb not null default '[]' check (jsonb_typeof(measurements) = 'array'),
      parameter_names text[] not null default '{}',
      archived boolean not null default false,
      updated_at timestamptz(3) not null default now(),
      version integer not null default 1
    );
    create unique index work_processes_name_key
      on work_processes (project_id, app.get_name_key(name));

    alter table work_processes enable row level security;
    grant select, delete,
      insert (
        id, project_id, name, method, quality_requirements, safety_measures, checkpoints,
        measurements, parameter_names, archived
      ),
      update (
        name, method, quality_requirements, safety_measures, checkpoints, measurements,
        parameter_names, archived
      )
      on work_processes to kilopost_app;
    create policy select_as_member on work_processes for select
      using (project_id = any ((select app.get_project_ids())::uuid[]));
    create policy write_as_admin_or_supervisor on work_processes
      using (project_id = any ((select app.get_project_ids('{admin,supervisor}'))::uuid[]));

    create trigger increment_version before update on work_processes
      for each row execute function app.increment_version();
    create trigger check_project_writable after insert or update or delete on work_processes
      for each row execute function app.check_project_writable();
  `);
}

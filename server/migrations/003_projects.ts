import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    create table projects (
      id uuid primary key,
      name text not null check (name <> ''),
      code text not null check (code <> ''),
      start_stake app.stake not null,
      end_stake app.stake not null,
      contractor_org text not null default '',
      supervisor_org text not null default '',
      archived boolean not null default false,
      created_by uuid not null default app.get_user_id() references users,
      created_at timestamptz(3) not null default now(),
      updated_at timestamptz(3) not null default now(),
      version integer not null default 1,
      check (app.get_stake_meters(start_stake) <= app.get_stake_meters(end_stake))
    );
    create unique index projects_code_key on projects (lower(code collate "und-x-icu"));

    create table memberships (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      project_id uuid not null references projects,
      user_id uuid references users,
      invite_email text not null check (invite_email = lower(invite_email)),
      role text not null check (role in ('admin', 'contractor', 'supervisor')),
      status text not null default 'invited' check (status in ('invited', 'active', 'removed')),
      created_at timestamptz(3) not null default now(),
      check (status <> 'active' or user_id is not null)
    );
    create unique index memberships_email_key on memberships (invite_email, project_id)
      where status <> 'removed';
    create index on memberships (user_id, project_id);
    create index on memberships (project_id, sequence_number);

    -- The projects in which the current user has one of the roles. Policies call it as
    -- "project_id = any ((select app.get_project_ids())::uuid[])": the subquery makes it run once
    -- per statement instead of once per row.
    create function app.get_project_ids(roles text[] default '{admin,contractor,supervisor}')
    returns uuid[] language plpgsql stable security definer set search_path = '' as $$
    begin
      return array(
        select project_id from public.memberships
        where user_id = app.get_user_id() and status = 'active' and role = any (roles)
      );
    end $$;

    -- The current user's role, or null for a non-member.
    create function app.get_role(target_project_id uuid) returns text
    language plpgsql stable security definer set search_path = '' as $$
    begin
      return (
        select role from public.memberships
        where user_id = app.get_user_id() and project_id = target_project_id and status = 'active'
      );
    end $$;

    -- Tells a project that the current user cannot see from an id that is free.
    create function app.is_project_id_taken(target_project_id uuid) returns boolean
    language sql stable security definer set search_path = '' as $$
      select exists (select from public.projects where id = target_project_id);
    $$;

    -- The fixed order keeps concurrent callers from deadlocking on the projects' change counters.
    create function app.activate_invitations() returns void
    language plpgsql security definer set search_path = '' as $$
    declare
      membership_id uuid;
    begin
      for membership_id in
        select memberships.id
        from public.memberships join public.users on users.email = memberships.invite_email
        where users.id = app.get_user_id() and memberships.status = 'invited'
        order by memberships.project_id
      loop
        update public.memberships set status = 'active', user_id = app.get_user_id()
        where id = membership_id and status = 'invited';
      end loop;
    end $$;

    grant execute on function
      app.get_project_ids, app.get_role, app.is_project_id_taken, app.activate_invitations
    to kilopost_app;

    alter table projects enable row level security;
    grant select,
      insert (id, name, code, start_stake, end_stake, contractor_org, supervisor_org, archived),
      update (name, code, start_stake, end_stake, contractor_org, supervisor_org, archived)
      on projects to kilopost_app;
    create policy select_as_member on projects for select
      using (id = any ((select app.get_project_ids())::uuid[]));
    create policy insert_as_creator on projects for insert with check (app.can_create_projects());
    create policy update_as_admin on projects for update
      using (id = any ((select app.get_project_ids('{admin}'))::uuid[]));

    alter table memberships enable row level security;
    grant select, insert (id, project_id, invite_email, role), update (role, status)
      on memberships to kilopost_app;
    create policy select_as_member on memberships for select
      using (project_id = any ((select app.get_project_ids())::uuid[]));
    create policy insert_as_admin on memberships for insert
      with check (project_id = any ((select app.get_project_ids('{admin}'))::uuid[]));
    create policy update_as_admin on memberships for update
      using (project_id = any ((select app.get_project_ids('{admin}'))::uuid[]));

    -- The subquery is itself limited to the memberships that the current user can see.
    create policy select_fellow_member on users for select
      using (exists (select from memberships where memberships.user_id = users.id));

    create trigger increment_version
      before update of name, code, start_stake, end_stake, contractor_org, supervisor_org, archived
      on projects for each row execute function app.increment_version();

    create function app.add_first_admin() returns trigger
    language plpgsql security definer set search_path = '' as $$
    begin
      insert into public.memberships (project_id, user_id, invite_email, role, status)
      select new.id, id, email, 'admin', 'active' from public.users where id = new.created_by;
      return null;
    end $$;
    create trigger add_first_admin after insert on projects
      for each row execute function app.add_first_admin();

    -- Rules are AFTER triggers, so that policies (403) and unique indexes (409) are judged first.
    create function app.reject_archived_project_update() returns trigger language plpgsql as $$
    begin
      perform app.raise_error('project_archived', format('project %s is archived', old.id));
    end $$;
    create trigger reject_archived_project_update after update on projects
      for each row when (old.archived and new.archived and old.version <> new.version)
      execute function app.reject_archived_project_update();

    create function app.check_project_writable() returns trigger
    language plpgsql security definer set search_path = '' as $$
    declare
      target_project_id uuid := coalesce(new.project_id, old.project_id);
    begin
      if (select archived from public.projects where id = target_project_id) then
        perform app.raise_error(
          'project_archived', format('project %s is archived', target_project_id)
        );
      end if;
      return null;
    end $$;

    -- An archived project still gets its first admin, and its invitations still activate.
    create trigger check_project_writable_on_insert after insert on memberships
      for each row when (new.status = 'invited') execute function app.check_project_writable();
    create trigger check_project_writable_on_update after update of role, status on memberships
      for each row when (not (old.status = 'invited' and new.status = 'active'))
      execute function app.check_project_writable();

    create function app.check_membership_update() returns trigger
    language plpgsql security definer set search_path = '' as $$
    begin
      if old.status <> 'active' and new.status = 'active'
        and new.user_id is distinct from app.get_user_id()
      then
        perform app.raise_error('forbidden', 'only the invited user can activate a membership');
      end if;

      if old.status = 'active' and old.role = 'admin' then
        -- Serialises two admins who remove each other.
        perform from public.projects where id = old.project_id for no key update;
        if not exists (
          select from public.memberships
          where project_id = old.project_id and status = 'active' and role = 'admin'
        ) then
          perform app.raise_error(
            'last_admin', format('project %s must keep one active admin', old.project_id)
          );
        end if;
      end if;
      return null;
    end $$;
    create trigger check_membership_update after update of role, status on memberships
      for each row execute function app.check_membership_update();
  `);
}

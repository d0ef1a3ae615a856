import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    create table quality_records (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      project_id uuid not null references projects,
      type text not null references record_types,
      serial_no text,
      work_item_id uuid not null,
      stake_from app.stake not null,
      stake_to app.stake not null,
      occurred_at timestamptz(3) not null default now(),
      lat double precision check (lat between -90 and 90),
      lng double precision check (lng between -180 and 180),
      title text not null check (app.trim_text(title) <> '' and char_length(title) <= 100),
      description text not null default '' check (char_length(description) <= 5000),
      checkpoints jsonb not null default '[]' check (jsonb_typeof(checkpoints) = 'array'),
      extra jsonb not null default '{}' check (jsonb_typeof(extra) = 'object'),
      -- Outside "extra" so that a column grant protects it; app.get_record_extra merges the two.
      reply_text text not null default '',
      status text not null default 'draft' check (status in (
        'draft', 'submitted', 'returned', 'approved', 'rejected', 'issued', 'replied', 'closed'
      )),
      due_at timestamptz(3) check (due_at is null or type = 'instruction'),
      created_by uuid not null default app.get_user_id() references users,
      updated_at timestamptz(3) not null default now(),
      version integer not null default 1,

      briefing_record_id uuid generated always as ((extra ->> 'briefingRecordId')::uuid) stored,
      sample_record_id uuid generated always as ((extra ->> 'sampleRecordId')::uuid) stored,
      source_record_id uuid generated always as ((extra ->> 'sourceRecordId')::uuid) stored,
      team_key text generated always as (app.get_name_key(extra ->> 'teamName')) stored,
      process_key text generated always as (
        app.get_name_key(coalesce(extra ->> 'workProcess', extra ->> 'processName'))
      ) stored,

      unique (project_id, id),
      unique (project_id, serial_no),
      check ((status = 'draft') = (serial_no is null)),
      check (app.get_stake_meters(stake_from) <= app.get_stake_meters(stake_to)),
      constraint quality_records_work_item_fkey
        foreign key (project_id, work_item_id) references work_items (project_id, id),
      constraint quality_records_briefing_fkey
        foreign key (project_id, briefing_record_id) references quality_records (project_id, id),
      constraint quality_records_sample_fkey
        foreign key (project_id, sample_record_id) references quality_records (project_id, id),
      constraint quality_records_source_fkey
        foreign key (project_id, source_record_id) references quality_records (project_id, id)
    );
    create index on quality_records (project_id, sequence_number);
    create index on quality_records (project_id, type, sequence_number);
    create index on quality_records (project_id, status, sequence_number);
    create index on quality_records (project_id, team_key);
    create index on quality_records (project_id, process_key);
    create index on quality_records (work_item_id);
    create index on quality_records (briefing_record_id) where briefing_record_id is not null;
    create index on quality_records (sample_record_id) where sample_record_id is not null;
    create index on quality_records (source_record_id) where source_record_id is not null;

    -- No grant covers status, serial_no, reply_text, created_by or version.
    alter table quality_records enable row level security;
    grant select, delete,
      insert (
        id, project_id, type, work_item_id, stake_from, stake_to, occurred_at, lat, lng, title,
        description, checkpoints, extra, due_at
      ),
      update (
        work_item_id, stake_from, stake_to, occurred_at, lat, lng, title, description, checkpoints,
        extra, due_at
      )
      on quality_records to kilopost_app;
    create policy select_as_member on quality_records for select using (
      project_id = any ((select app.get_project_ids())::uuid[])
      and (
        status <> 'draft'
        or created_by = app.get_user_id()
        or project_id = any ((select app.get_project_ids('{admin}'))::uuid[])
      )
    );
    create policy insert_as_creator_role on quality_records for insert
      with check (app.can_create_record(project_id, type));
    create policy update_as_author on quality_records for update using (
      created_by = app.get_user_id()
      and status in ('draft', 'returned')
      and app.can_create_record(project_id, type)
    );
    create policy delete_own_draft on quality_records for delete using (
      created_by = app.get_user_id()
      and status = 'draft'
      and project_id = any ((select app.get_project_ids())::uuid[])
    );

    -- Overwrites the server-owned parts of "extra". jsonb numbers are decimal, so "passed" is exact.
    create function app.normalize_record_extra() returns trigger language plpgsql as $$
    begin
      new.extra := new.extra - 'replyText';
      if new.type = 'completionTest' then
        new.extra := new.extra || jsonb_build_object('testItems', array(
          select item || jsonb_build_object('passed', (
            abs((item -> 'measured')::numeric - (item -> 'designValue')::numeric)
              <= (item -> 'tolerance')::numeric
          ) is true)
          from jsonb_array_elements(new.extra -> 'testItems') as item
        ));
      end if;
      return new;
    end $$;
    create trigger normalize_record_extra before insert or update of extra on quality_records
      for each row execute function app.normalize_record_extra();

    create function app.get_record_extra(record_type text, extra jsonb, reply_text text)
    returns jsonb language sql stable
    return case record_type
      when 'instruction' then extra || jsonb_build_object('replyText', reply_text)
      else extra
    end;
    grant execute on function app.get_record_extra to kilopost_app;

    create trigger increment_version
      before update of
        work_item_id, stake_from, stake_to, occurred_at, lat, lng, title, description, checkpoints,
        extra, due_at, status
      on quality_records for each row execute function app.increment_version();
    create trigger check_project_writable after insert or update or delete on quality_records
      for each row execute function app.check_project_writable();

    -- Records refer to teams and processes by name, so a name in use must stay.
    create function app.check_unused_name() returns trigger
    language plpgsql security definer set search_path = '' as $$
    declare
      old_key text := app.get_name_key(old.name);
      record_count integer;
    begin
      if old_key = app.get_name_key(new.name) then
        return null;
      end if;

      -- With EXISTS the planner expects an early match, and scans every project's records.
      if tg_table_name = 'work_teams' then
        select count(*) into record_count from public.quality_records
        where project_id = old.project_id and team_key = old_key and status <> 'draft';
      else
        select count(*) into record_count from public.quality_records
        where project_id = old.project_id and process_key = old_key and status <> 'draft';
      end if;

      if record_count > 0 then
        perform app.raise_error('name_in_use', format('a submitted record uses name %L', old.name));
      end if;
      return null;
    end $$;
    create trigger check_unused_name after update of name or delete on work_teams
      for each row execute function app.check_unused_name();
    create trigger check_unused_name after update of name or delete on work_processes
      for each row execute function app.check_unused_name();

    create table approval_actions (
      id uuid primary key default gen_random_uuid(),
      project_id uuid not null,
      record_id uuid not null,
      -- The record's version after the action. It orders the timeline independently of any clock.
      record_version integer not null,
      actor_id uuid not null references users,
      actor_name text not null,
      actor_role text not null,
      action text not null
        check (action in ('submit', 'approve', 'return', 'reject', 'reply', 'close', 'resubmit')),
      comment text not null,
      at timestamptz(3) not null default clock_timestamp(),
      is_override boolean not null,
      attachment_ids uuid[] not null,
      snapshot jsonb,
      unique (record_id, record_version),
      foreign key (project_id, record_id) references quality_records (project_id, id)
    );
    alter table approval_actions enable row level security;
    grant select on approval_actions to kilopost_app;
    create policy select_as_member on approval_actions for select
      using (project_id = any ((select app.get_project_ids())::uuid[]));

    create table serial_counters (
      project_id uuid not null references projects,
      type text not null references record_types,
      last_number integer not null,
      primary key (project_id, type)
    );
    alter table serial_counters enable row level security;

    -- For SECURITY DEFINER functions, which bypass the policy select_as_member that this restates.
    create function app.lock_visible_record(target_record_id uuid) returns quality_records
    language plpgsql set search_path = '' as $$
    declare
      target public.quality_records;
    begin
      select * into target from public.quality_records
      where id = target_record_id
        and app.get_role(project_id) is not null
        and (status <> 'draft' or created_by = app.get_user_id() or app.get_role(project_id) = 'admin')
      for no key update;
      if not found then
        perform app.raise_error(
          'not_found', format('record %s does not exist or is not visible', target_record_id)
        );
      end if;
      return target;
    end $$;

    create function app.check_record_author(target quality_records) returns void
    language plpgsql as $$
    begin
      if target.created_by <> app.get_user_id()
        or not app.can_create_record(target.project_id, target.type)
      then
        perform app.raise_error('forbidden', format(
          'record %s can be changed only by its author, in the role that creates it', target.id
        ));
      end if;
    end $$;
  `);
}

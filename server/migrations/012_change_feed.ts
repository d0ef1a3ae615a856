import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    -- Each transaction that changes a project takes the project's next change_number. It does so in
    -- a deferred trigger and holds the counter's row lock until it commits, so numbers become
    -- visible in order and a cursor never skips a row.
    create table change_counters (
      project_id uuid primary key references projects,
      change_number bigint not null,
      -- Together they identify the transaction; ids alone repeat after a restore to another cluster.
      transaction_id xid8 not null,
      transaction_started_at timestamptz not null
    );
    alter table change_counters enable row level security;

    -- A cursor carries the nonce of its change_number. After a restore from backup the number may
    -- be reached again, but with another nonce.
    create table change_transactions (
      project_id uuid not null references projects,
      change_number bigint not null,
      nonce uuid not null default gen_random_uuid(),
      primary key (project_id, change_number)
    );

    -- One row per entity, at the position of its latest change.
    create table changes (
      project_id uuid not null references projects,
      entity text not null,
      entity_id uuid not null,
      change_number bigint not null,
      is_deleted boolean not null,
      primary key (project_id, entity_id, entity)
    );
    create index on changes (project_id, change_number, entity, entity_id);

    alter table change_transactions enable row level security;
    alter table changes enable row level security;
    grant select on change_transactions, changes to kilopost_app;
    create policy select_as_member on change_transactions for select
      using (project_id = any ((select app.get_project_ids())::uuid[]));
    create policy select_as_member on changes for select
      using (project_id = any ((select app.get_project_ids())::uuid[]));

    -- Increments once per transaction: updating one row repeatedly in a transaction is quadratic.
    create function app.allocate_change_number(target_project_id uuid) returns bigint
    language plpgsql set search_path = '' as $$
    declare
      allocated_number bigint;
    begin
      select change_number into allocated_number from public.change_counters
      where project_id = target_project_id
        and transaction_id = pg_current_xact_id()
        and transaction_started_at = now();
      if found then
        return allocated_number;
      end if;

      insert into public.change_counters values (target_project_id, 1, pg_current_xact_id(), now())
      on conflict (project_id) do update set
        change_number = change_counters.change_number + 1,
        transaction_id = excluded.transaction_id,
        transaction_started_at = excluded.transaction_started_at
      returning change_number into allocated_number;

      insert into public.change_transactions (project_id, change_number)
      values (target_project_id, allocated_number);
      return allocated_number;
    end $$;

    create function app.publish_change(
      target_project_id uuid, entity_name text, target_id uuid, is_deletion boolean
    ) returns void language plpgsql set search_path = '' as $$
    declare
      allocated_number bigint := app.allocate_change_number(target_project_id);
    begin
      insert into public.changes
      values (target_project_id, entity_name, target_id, allocated_number, is_deletion)
      on conflict (project_id, entity_id, entity) do update
      set change_number = excluded.change_number, is_deleted = excluded.is_deleted;
    end $$;

    -- The trigger's argument is the entity's name in the feed.
    create function app.publish_row_change() returns trigger
    language plpgsql security definer set search_path = '' as $$
    begin
      if tg_op = 'DELETE' then
        perform app.publish_change(old.project_id, tg_argv[0], old.id, is_deletion => true);
      else
        perform app.publish_change(new.project_id, tg_argv[0], new.id, is_deletion => false);
      end if;
      return null;
    end $$;
    create constraint trigger publish_change after insert or update or delete on memberships
      initially deferred for each row execute function app.publish_row_change('member');
    create constraint trigger publish_change after insert or update or delete on work_items
      initially deferred for each row execute function app.publish_row_change('workItem');
    create constraint trigger publish_change after insert or update or delete on work_teams
      initially deferred for each row execute function app.publish_row_change('workTeam');
    create constraint trigger publish_change after insert or update or delete on work_processes
      initially deferred for each row execute function app.publish_row_change('workProcess');
    create constraint trigger publish_change after insert or update or delete on quality_records
      initially deferred for each row execute function app.publish_row_change('record');
    create constraint trigger publish_change after insert or update or delete on log_entries
      initially deferred for each row execute function app.publish_row_change('logEntry');
    create constraint trigger publish_change after insert or update or delete on drawings
      initially deferred for each row execute function app.publish_row_change('drawing');

    -- An attachment travels inside its record. So does an action, which always updates the record.
    create function app.publish_attachment_change() returns trigger
    language plpgsql security definer set search_path = '' as $$
    begin
      perform app.publish_change(new.project_id, 'record', new.record_id, is_deletion => false);
      return null;
    end $$;
    create constraint trigger publish_change after insert or update on attachments
      initially deferred for each row when (new.record_id is not null)
      execute function app.publish_attachment_change();

    -- A profile travels inside the user's memberships. The fixed order prevents deadlocks.
    create function app.publish_profile_change() returns trigger
    language plpgsql security definer set search_path = '' as $$
    begin
      perform app.publish_change(project_id, 'member', id, is_deletion => false)
      from public.memberships where user_id = new.id order by project_id;
      return null;
    end $$;
    create constraint trigger publish_change after update of display_name, organisation on users
      initially deferred for each row execute function app.publish_profile_change();
  `);
}

import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    -- Teams and work items refer to a process by name, so they follow its renaming. The function
    -- runs as its owner because a supervisor may rename a process and may edit neither table.
    create function app.rename_process_references() returns trigger
    language plpgsql security definer set search_path = '' as $$
    declare
      old_key text := app.get_name_key(old.name);
    begin
      update public.work_items set work_process = new.name
      where project_id = new.project_id and app.get_name_key(work_process) = old_key;

      -- A team that already lists the new name keeps one entry for it.
      update public.work_teams
      set work_processes = array(
        select process_name from unnest(work_processes) process_name
        where app.get_name_key(process_name) not in (old_key, app.get_name_key(new.name))
      ) || new.name
      where project_id = new.project_id and exists (
        select from unnest(work_processes) process_name
        where app.get_name_key(process_name) = old_key
      );
      return null;
    end $$;
    create trigger rename_process_references after update of name on work_processes
      for each row when (old.name <> new.name) execute function app.rename_process_references();
  `);
}

import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    create table drawings (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      project_id uuid not null references projects,
      folder text not null default '',
      number text not null check (number <> ''),
      number_key text generated always as (app.get_name_key(number)) stored,
      title text not null check (title <> ''),
      revision text not null check (revision <> ''),
      status text not null default 'current' check (status in ('current', 'superseded')),
      file_attachment_id uuid not null,
      supersedes_drawing_id uuid,
      created_by uuid not null default app.get_user_id() references users,
      created_by_name text not null default app.get_user_name(),
      created_at timestamptz(3) not null default now(),
      unique (project_id, id),
      foreign key (project_id, id, file_attachment_id)
        references attachments (project_id, drawing_id, id),
      foreign key (project_id, supersedes_drawing_id) references drawings (project_id, id)
    );
    create unique index on drawings (project_id, number_key, app.get_name_key(revision));
    create unique index on drawings (project_id, number_key) where status = 'current';
    create index on drawings (project_id, sequence_number);

    alter table drawings enable row level security;
    grant select,
      insert (id, project_id, folder, number, title, revision),
      insert (file_attachment_id, supersedes_drawing_id),
      update (folder, title)
      on drawings to kilopost_app;
    create policy select_as_member on drawings for select
      using (project_id = any ((select app.get_project_ids())::uuid[]));
    create policy write_as_admin on drawings
      using (project_id = any ((select app.get_project_ids('{admin}'))::uuid[]));

    -- A new revision must name the current one, so a delayed upload never supersedes a newer one.
    create function app.supersede_drawing() returns trigger
    language plpgsql security definer set search_path = '' as $$
    declare
      new_number_key text := app.get_name_key(new.number);
      superseded_id uuid;
    begin
      -- A BEFORE trigger precedes the policy, and the errors below must not reach other roles.
      if app.get_role(new.project_id) is distinct from 'admin' then
        perform app.raise_error('forbidden', 'only an admin can add a drawing');
      end if;

      -- Serialises concurrent revisions, including two first revisions of one number.
      perform from public.projects where id = new.project_id for no key update;

      if exists (
        select from public.drawings
        where project_id = new.project_id
          and number_key = new_number_key
          and app.get_name_key(revision) = app.get_name_key(new.revision)
      ) then
        perform app.raise_error('duplicate_drawing_revision', format(
          'drawing %L already has revision %L', new.number, new.revision
        ));
      end if;

      update public.drawings set status = 'superseded'
      where project_id = new.project_id and number_key = new_number_key and status = 'current'
      returning id into superseded_id;
      if superseded_id is distinct from new.supersedes_drawing_id then
        perform app.raise_error('drawing_revision_outdated', format(
          'supersedesDrawingId must be %L, received %L', superseded_id, new.supersedes_drawing_id
        ));
      end if;

      if not exists (
        select from public.attachments
        where id = new.file_attachment_id and project_id = new.project_id and drawing_id = new.id
      ) then
        perform app.raise_error(
          'attachment_missing',
          format('attachment %s is not stored for drawing %s', new.file_attachment_id, new.id),
          jsonb_build_object('attachmentIds', array[new.file_attachment_id])
        );
      end if;
      return new;
    end $$;
    create trigger supersede_drawing before insert on drawings
      for each row execute function app.supersede_drawing();
    create trigger check_project_writable after insert or update on drawings
      for each row execute function app.check_project_writable();
  `);
}

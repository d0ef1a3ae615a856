import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    create table attachments (
      id uuid primary key,
      project_id uuid not null references projects,
      record_id uuid,
      -- No foreign key: a drawing is created after its file.
      drawing_id uuid,
      kind text not null check (kind in ('photo', 'pdf')),
      media_type text not null,
      name text not null default '',
      caption text not null default '',
      size_bytes integer not null check (size_bytes > 0),
      sha256 text not null check (sha256 ~ '^[0-9a-f]{64}$'),
      taken_at timestamptz(3) not null default now(),
      created_by uuid not null default app.get_user_id() references users,
      created_at timestamptz(3) not null default now(),
      purpose text not null check (purpose in ('submission', 'reply', 'drawing')),
      sort_index integer not null,
      -- True once a timeline row lists the file.
      is_submitted boolean not null default false,
      is_removed boolean not null default false,
      check (num_nonnulls(record_id, drawing_id) = 1),
      check (drawing_id is null or kind = 'pdf'),
      unique (project_id, drawing_id, id),
      -- Only a draft can be deleted, so the cascade never reaches a submitted file.
      foreign key (project_id, record_id) references quality_records (project_id, id)
        on delete cascade
    );
    create index on attachments (record_id, sort_index);

    alter table attachments enable row level security;
    grant select,
      insert (
        id, project_id, record_id, drawing_id, kind, media_type, name, caption, size_bytes, sha256,
        taken_at
      )
      on attachments to kilopost_app;

    -- Until it is submitted, a file is as visible as its record; one that was taken off, or is
    -- for a reply, is private.
    create policy select_as_member on attachments for select using (
      project_id = any ((select app.get_project_ids())::uuid[])
      and (
        is_submitted
        or purpose = 'drawing'
        or created_by = app.get_user_id()
        or (
          purpose = 'submission'
          and not is_removed
          and (select true from quality_records where id = record_id)
        )
      )
    );
    -- The trigger prepare_attachment applies the rules for each role.
    create policy insert_as_member on attachments for insert
      with check (project_id = any ((select app.get_project_ids())::uuid[]));

    create function app.check_record_editable(target quality_records) returns void
    language plpgsql as $$
    begin
      perform app.check_record_author(target);
      if target.status not in ('draft', 'returned') then
        perform app.raise_error('invalid_transition', format(
          'record %s cannot be edited in status %s', target.id, target.status
        ));
      end if;
    end $$;

    -- Files uploaded for a reply count only once the reply is sent.
    create function app.check_attachment_limit(target_record_id uuid, added_count integer)
    returns void language plpgsql set search_path = '' as $$
    declare
      attachment_count integer := added_count + (
        select count(*) from public.attachments
        where record_id = target_record_id
          and not is_removed
          and (purpose = 'submission' or is_submitted)
      );
    begin
      if attachment_count > 30 then
        perform app.raise_error('attachment_limit', format(
          'a record holds at most 30 attachments, received %s', attachment_count
        ));
      end if;
    end $$;

    -- Raises unless the current user may add a file to the record, or to a drawing when
    -- target_record_id is null. Returns the file's purpose. The lock on the record keeps an upload
    -- from landing after a concurrent submission.
    create function app.authorize_upload(target_project_id uuid, target_record_id uuid) returns text
    language plpgsql security definer set search_path = '' as $$
    declare
      uploader_role text := app.get_role(target_project_id);
      target public.quality_records;
      purpose text := 'submission';
    begin
      if uploader_role is null then
        perform app.raise_error(
          'not_found', format('project %s does not exist or is not visible', target_project_id)
        );
      end if;

      if target_record_id is null then
        if uploader_role <> 'admin' then
          perform app.raise_error('forbidden', format('role must be admin, is %s', uploader_role));
        end if;
        return 'drawing';
      end if;

      target := app.lock_visible_record(target_record_id);
      if target.project_id <> target_project_id then
        perform app.raise_error(
          'not_found', format('record %s is not in project %s', target.id, target_project_id)
        );
      elsif target.type = 'instruction' and uploader_role = 'contractor' then
        purpose := 'reply';
        if target.status <> 'issued' then
          perform app.raise_error('invalid_transition', format(
            'instruction %s takes no reply in status %s', target.id, target.status
          ));
        end if;
      else
        perform app.check_record_editable(target);
      end if;

      perform app.check_attachment_limit(target.id, added_count => 1);
      return purpose;
    end $$;

    create function app.prepare_attachment() returns trigger
    language plpgsql security definer set search_path = '' as $$
    begin
      new.purpose := app.authorize_upload(new.project_id, new.record_id);
      select coalesce(max(sort_index), 0) + 1 into new.sort_index
      from public.attachments where record_id = new.record_id;
      return new;
    end $$;
    create trigger prepare_attachment before insert on attachments
      for each row execute function app.prepare_attachment();
    create trigger check_project_writable after insert or update on attachments
      for each row execute function app.check_project_writable();

    -- The row stays: an earlier submission may hold the file, and a later one may list it again.
    create function app.remove_attachment(target_record_id uuid, attachment_id uuid) returns void
    language plpgsql security definer set search_path = '' as $$
    begin
      perform app.check_record_editable(app.lock_visible_record(target_record_id));
      update public.attachments set is_removed = true
      where id = attachment_id and record_id = target_record_id;
    end $$;

    grant execute on function app.authorize_upload, app.remove_attachment to kilopost_app;

    -- Makes listed_ids the files of a submission or reply, in that order, and returns them. When
    -- listed_ids is null, a submission takes the record's current files and a reply takes none.
    create function app.submit_attachments(
      target_record_id uuid, target_purpose text, listed_ids uuid[], captions jsonb
    ) returns uuid[] language plpgsql set search_path = '' as $$
    declare
      submitted_ids uuid[] := coalesce(listed_ids, '{}');
      missing_ids uuid[];
      last_sort_index integer;
    begin
      if listed_ids is null and target_purpose = 'submission' then
        submitted_ids := array(
          select id from public.attachments
          where record_id = target_record_id and not is_removed
          order by sort_index
        );
      end if;

      missing_ids := array(
        select submitted_id from unnest(submitted_ids) as submitted_id
        where not exists (
          select from public.attachments
          where id = submitted_id
            and record_id = target_record_id
            and purpose = target_purpose
            and created_by = app.get_user_id()
        )
      );
      if cardinality(missing_ids) > 0 then
        perform app.raise_error(
          'attachment_missing',
          format('attachments %s are not stored for record %s', missing_ids, target_record_id),
          jsonb_build_object('attachmentIds', missing_ids)
        );
      end if;

      if target_purpose = 'submission' then
        update public.attachments set is_removed = true
        where record_id = target_record_id and id <> all (submitted_ids);
      end if;

      select max(sort_index) into last_sort_index
      from public.attachments where record_id = target_record_id;

      -- A reply has no snapshot, so a later reply must not change an earlier one's captions.
      update public.attachments set
        is_submitted = true,
        is_removed = false,
        sort_index = last_sort_index + array_position(submitted_ids, id),
        caption = coalesce(captions ->> id::text, caption)
      where id = any (submitted_ids) and not (purpose = 'reply' and is_submitted);

      perform app.check_attachment_limit(target_record_id, added_count => 0);
      return submitted_ids;
    end $$;
  `);
}

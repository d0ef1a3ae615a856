import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    -- Roles are cluster-wide, so another database may be creating this one concurrently.
    do $$
    begin
      if not exists (select from pg_roles where rolname = 'kilopost_app') then
        create role kilopost_app nologin;
      end if;
    exception when duplicate_object or unique_violation then null;
    end $$;

    create schema app;
    grant usage on schema app, public to kilopost_app;

    -- Functions are private unless a migration grants them.
    alter default privileges revoke execute on functions from public;

    -- Raises an error of the API's catalogue. DETAIL carries the response body.
    create function app.raise_error(error_code text, message text, details jsonb default '{}')
    returns void language plpgsql as $$
    begin
      raise exception using
        errcode = case error_code when 'forbidden' then '42501' else 'KP000' end,
        message = message,
        detail = details || jsonb_build_object('code', error_code, 'message', message);
    end $$;

    create function app.raise_field_error(field_path text, message text) returns void language sql as $$
      select app.raise_error(
        'validation_failed',
        field_path || ': ' || message,
        jsonb_build_object('fields', jsonb_build_object(field_path, message))
      );
    $$;

    -- The setting is transaction-local and reads as '' after its transaction.
    create function app.get_user_id() returns uuid language sql stable
    return nullif(current_setting('app.user_id', true), '')::uuid;

    -- JavaScript's white space, so that the app and the database trim and match alike.
    create function app.get_whitespace() returns text language sql immutable
    return E' \t\n\x0b\f\r\u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006'
      || E'\u2007\u2008\u2009\u200a\u2028\u2029\u202f\u205f\u3000\ufeff';

    -- Functions that a write calls are PL/pgSQL, which keeps its plans for the connection's life.
    -- An SQL function in a constraint, or one with a query, is planned again by every statement.
    create function app.trim_text(value text) returns text language plpgsql immutable as $$
    begin
      return btrim(coalesce(value, ''), app.get_whitespace());
    end $$;

    -- ICU makes the case mapping independent of the database's locale.
    create function app.get_name_key(value text) returns text language plpgsql immutable as $$
    begin
      return lower(translate(value, app.get_whitespace(), '') collate "und-x-icu");
    end $$;

    create function app.format_timestamp(value timestamptz) returns text language sql stable
    return to_char(value at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

    create domain app.stake as text check (value ~ '^K[0-9]{1,4}\+[0-9]{3}$');

    create function app.get_stake_meters(stake text) returns integer language plpgsql immutable as $$
    begin
      return split_part(substr(stake, 2), '+', 1)::integer * 1000 + split_part(stake, '+', 2)::integer;
    end $$;

    create function app.increment_version() returns trigger language plpgsql as $$
    begin
      new.version := old.version + 1;
      new.updated_at := now();
      return new;
    end $$;

    grant execute on function
      app.raise_error, app.raise_field_error, app.get_user_id, app.get_whitespace, app.trim_text,
      app.get_name_key, app.format_timestamp, app.get_stake_meters
    to kilopost_app;
  `);
}

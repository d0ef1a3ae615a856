import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique check (email = lower(email)),
      display_name text not null default '',
      organisation text not null default '',
      language text not null default 'en' check (language in ('en', 'zh')),
      is_digest_enabled boolean not null default true,
      created_at timestamptz(3) not null default now()
    );
    alter table users enable row level security;
    grant select, update (display_name, organisation, language, is_digest_enabled)
      on users to kilopost_app;
    create policy select_self on users for select using (id = app.get_user_id());
    create policy update_self on users for update using (id = app.get_user_id());

    -- The API's role has no grant on the next three tables, only on the functions below.
    create table project_creators (email text primary key);
    alter table project_creators enable row level security;

    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      language text not null,
      failed_attempt_count integer not null default 0,
      expires_at timestamptz not null
    );
    alter table sign_in_codes enable row level security;

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users,
      created_at timestamptz not null default now(),
      last_used_at timestamptz not null default now()
    );
    create index on sessions (user_id);
    alter table sessions enable row level security;

    -- The layout is rate-limiter-flexible's. It runs outside any user's transaction.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
    alter table rate_limits enable row level security;
    grant select, insert, update, delete on rate_limits to kilopost_app;
    create policy access_without_user on rate_limits using (app.get_user_id() is null);

    create table idempotency_keys (
      user_id uuid not null default app.get_user_id() references users,
      key text not null,
      request_hash text not null,
      response_body json,
      created_at timestamptz not null default now(),
      primary key (user_id, key)
    );
    alter table idempotency_keys enable row level security;
    grant select, insert (key, request_hash), update (response_body)
      on idempotency_keys to kilopost_app;
    create policy access_own on idempotency_keys using (user_id = app.get_user_id());

    -- The name that is stored beside what the current user signs.
    create function app.get_user_name() returns text language plpgsql stable as $$
    begin
      return (
        select coalesce(nullif(display_name, ''), email) from public.users where id = app.get_user_id()
      );
    end $$;

    create function app.can_create_projects() returns boolean
    language sql stable security definer set search_path = '' as $$
      select exists (
        select from public.users join public.project_creators using (email)
        where users.id = app.get_user_id()
      );
    $$;

    -- The functions on sign-in codes match nothing in a signed-in user's transaction, in which they
    -- would let that user store a code for another address and verify it.

    -- A new code replaces the address's earlier one.
    create function app.store_sign_in_code(user_email text, new_code_hash text, user_language text)
    returns void language sql security definer set search_path = '' as $$
      insert into public.sign_in_codes (email, code_hash, language, expires_at)
      select user_email, new_code_hash, user_language, now() + interval '10 minutes'
      where app.get_user_id() is null
      on conflict (email) do update set
        code_hash = excluded.code_hash,
        language = excluded.language,
        expires_at = excluded.expires_at,
        failed_attempt_count = 0;
    $$;

    -- Creates the user on first sign-in, and sets app.user_id. Not granted: it checks no credential.
    create function app.create_session(user_email text, new_token_hash text, user_language text)
    returns void language plpgsql set search_path = '' as $$
    declare
      session_user_id uuid;
    begin
      insert into public.users (email, language) values (user_email, user_language)
      on conflict (email) do nothing;
      select id into session_user_id from public.users where email = user_email;
      insert into public.sessions (token_hash, user_id) values (new_token_hash, session_user_id);
      perform set_config('app.user_id', session_user_id::text, true);
    end $$;

    -- Returns 'verified', 'invalid' or 'expired'. Raising would roll back the failed attempt count.
    create function app.verify_sign_in_code(
      user_email text, received_code_hash text, new_token_hash text
    ) returns text language plpgsql security definer set search_path = '' as $$
    declare
      stored public.sign_in_codes;
    begin
      select * into stored from public.sign_in_codes
      where email = user_email and app.get_user_id() is null for update;
      if not found then
        return 'invalid';
      elsif stored.expires_at <= now() or stored.failed_attempt_count >= 5 then
        return 'expired';
      elsif stored.code_hash is distinct from received_code_hash then
        update public.sign_in_codes set failed_attempt_count = failed_attempt_count + 1
        where email = user_email;
        return 'invalid';
      end if;

      delete from public.sign_in_codes where email = user_email;
      perform app.create_session(user_email, new_token_hash, stored.language);
      return 'verified';
    end $$;

    -- Sets app.user_id for the transaction and returns it, or null for an unknown or expired token.
    create function app.authenticate(received_token_hash text) returns uuid
    language plpgsql security definer set search_path = '' as $$
    declare
      stored public.sessions;
    begin
      select * into stored from public.sessions
      where token_hash = received_token_hash and last_used_at > now() - interval '60 days';
      if not found then
        return null;
      end if;

      -- At most one write an hour, and concurrent requests never wait for it.
      if stored.last_used_at < now() - interval '1 hour' then
        update public.sessions set last_used_at = now()
        where token_hash = (
          select token_hash from public.sessions
          where token_hash = received_token_hash for update skip locked
        );
      end if;

      perform set_config('app.user_id', stored.user_id::text, true);
      return stored.user_id;
    end $$;

    create function app.delete_session(received_token_hash text) returns void
    language sql security definer set search_path = '' as $$
      delete from public.sessions
      where token_hash = received_token_hash and user_id = app.get_user_id();
    $$;

    grant execute on function
      app.get_user_name, app.can_create_projects, app.store_sign_in_code, app.verify_sign_in_code,
      app.authenticate, app.delete_session
    to kilopost_app;
  `);
}

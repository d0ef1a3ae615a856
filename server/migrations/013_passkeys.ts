import type { Knex } from 'knex';

export async function up(knex: Knex): Promise<void> {
  await knex.raw(String.raw`
    create table passkeys (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null default app.get_user_id() references users,
      name text not null,
      credential_id text not null unique,
      public_key bytea not null,
      signature_count bigint not null,
      created_at timestamptz(3) not null default now(),
      last_used_at timestamptz(3)
    );
    create index on passkeys (user_id);
    alter table passkeys enable row level security;
    grant select, delete, insert (name, credential_id, public_key, signature_count)
      on passkeys to kilopost_app;
    create policy access_own on passkeys using (user_id = app.get_user_id());

    create table passkey_challenges (
      id uuid primary key default gen_random_uuid(),
      challenge text not null,
      -- The registering user, or null for a sign-in.
      user_id uuid default app.get_user_id() references users,
      expires_at timestamptz not null default now() + interval '5 minutes'
    );
    alter table passkey_challenges enable row level security;

    create function app.store_passkey_challenge(new_challenge text) returns uuid
    language sql security definer set search_path = '' as $$
      insert into public.passkey_challenges (challenge) values (new_challenge) returning id;
    $$;

    -- Returns null for a challenge that is used, expired or issued to another caller.
    create function app.consume_passkey_challenge(challenge_id uuid) returns text
    language sql security definer set search_path = '' as $$
      delete from public.passkey_challenges
      where id = challenge_id and user_id is not distinct from app.get_user_id() and expires_at > now()
      returning challenge;
    $$;

    -- The next two functions serve sign-in, and match nothing in a signed-in user's transaction.
    -- The lock serialises the signature count, and a sign-in against the passkey's removal.
    create function app.lock_passkey(received_credential_id text) returns setof passkeys
    language sql security definer set search_path = '' as $$
      select * from public.passkeys
      where credential_id = received_credential_id and app.get_user_id() is null
      for update;
    $$;

    -- The caller must have verified the signature.
    create function app.create_passkey_session(
      passkey_id uuid, new_signature_count bigint, new_token_hash text
    ) returns void language sql security definer set search_path = '' as $$
      with used_passkey as (
        update public.passkeys set signature_count = new_signature_count, last_used_at = now()
        where id = passkey_id and app.get_user_id() is null
        returning user_id
      )
      select app.create_session(email, new_token_hash, language)
      from public.users join used_passkey on used_passkey.user_id = users.id;
    $$;

    -- Passkeys sync between devices, so a lost phone may hold any of them. Sessions are deleted
    -- last, to include one that a concurrent sign-in creates.
    create function app.revoke_other_credentials(retained_token_hash text) returns void
    language sql security definer set search_path = '' as $$
      delete from public.passkey_challenges where user_id = app.get_user_id();
      delete from public.passkeys where user_id = app.get_user_id();
      delete from public.sign_in_codes
      where email = (select email from public.users where id = app.get_user_id());
      delete from public.sessions
      where user_id = app.get_user_id() and token_hash <> retained_token_hash;
    $$;

    grant execute on function
      app.store_passkey_challenge, app.consume_passkey_challenge, app.lock_passkey,
      app.create_passkey_session, app.revoke_other_credentials
    to kilopost_app;
  `);
}

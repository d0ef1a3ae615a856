import { beforeEach, describe, expect, it } from 'vitest';
import { createAuthenticator } from '../../dev/requests/authenticator.js';
import { createRelyingParty } from '../../src/passkeys/relyingParty.js';
import { anonymous, createClient, createUser, expectError } from '../support/client.js';
import { expectRowCount } from '../support/sql.js';
import { mailer, ownerDatabase, services } from '../support/testServer.js';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

beforeEach(() => {
  services.relyingParty = createRelyingParty({
    PASSKEY_DOMAIN: 'kilopost.example.com',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERTIFICATE_FINGERPRINTS: [FINGERPRINT],
  });
});

async function prepareRegistration(user, authenticator = createAuthenticator(), overrides = {}) {
  const { body } = await user.post('/auth/passkey/registration/challenge').expect(200);
  const credential = authenticator.createCredential(body.options, overrides);
  return { challengeId: body.challengeId, name: 'Pixel 9', credential };
}

function postRegistration(user, input) {
  return user.post('/auth/passkey/registration/verify', input);
}

async function createUserWithPasskey(overrides) {
  const user = await createUser();
  const authenticator = createAuthenticator();
  const input = await prepareRegistration(user, authenticator, overrides);
  const { body: passkey } = await postRegistration(user, input).expect(200);
  return { user, authenticator, passkey, credentialId: input.credential.id };
}

async function prepareSignIn(authenticator, overrides) {
  const { body } = await anonymous.post('/auth/passkey/challenge').expect(200);
  return {
    challengeId: body.challengeId,
    credential: authenticator.getCredential(body.options, overrides),
  };
}

function postSignIn(input) {
  return anonymous.post('/auth/passkey/verify', input);
}

async function signIn(authenticator, overrides) {
  return postSignIn(await prepareSignIn(authenticator, overrides));
}

describe('registering a passkey', () => {
  it('asks for a discoverable credential that is not yet registered', async () => {
    const { user, credentialId } = await createUserWithPasskey();

    const { body } = await user.post('/auth/passkey/registration/challenge');

    expect(body.options).toMatchObject({
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      excludeCredentials: [{ id: credentialId }],
    });
  });

  it("refuses another user's challenge", async () => {
    const input = await prepareRegistration(await createUser());

    expectError(await postRegistration(await createUser(), input), 422, 'passkey_invalid');
  });

  it('refuses a credential that another user registered', async () => {
    const { authenticator } = await createUserWithPasskey();
    const otherUser = await createUser();
    const input = await prepareRegistration(otherUser, authenticator);

    expectError(await postRegistration(otherUser, input), 422, 'passkey_invalid');
  });

  it('refuses a malformed attestation', async () => {
    const user = await createUser();
    const input = await prepareRegistration(user);
    input.credential.response.attestationObject = 'AAAA';

    expectError(await postRegistration(user, input), 422, 'passkey_invalid');
  });
});

describe('signing in with a passkey', () => {
  it.each(['https://kilopost.example.com', ANDROID_ORIGIN])('works from %s', async origin => {
    const { user, authenticator } = await createUserWithPasskey({ origin });

    const { body } = await signIn(authenticator, { origin });

    expect((await createClient(body.token).get('/me')).body.id).toBe(user.id);
  });

  it('records when the passkey was used', async () => {
    const { user, authenticator, passkey } = await createUserWithPasskey();

    await signIn(authenticator);

    const { body } = await user.get('/me/passkeys');
    expect(body.items).toEqual([{ ...passkey, lastUsedAt: expect.any(String) }]);
  });

  it.each([
    ['another origin', { origin: 'https://other.example.com' }],
    ['an unverified user', { isUserVerified: false }],
  ])('refuses %s', async (_description, overrides) => {
    const { authenticator } = await createUserWithPasskey();

    expectError(await signIn(authenticator, overrides), 422, 'passkey_invalid');
  });

  it("refuses another key's signature", async () => {
    const { credentialId } = await createUserWithPasskey();
    const input = await prepareSignIn(createAuthenticator());
    input.credential.id = credentialId;

    expectError(await postSignIn(input), 422, 'passkey_invalid');
  });

  it('accepts a challenge once, even from concurrent requests', async () => {
    const { authenticator } = await createUserWithPasskey();
    const input = await prepareSignIn(authenticator);

    const responses = await Promise.all([postSignIn(input), postSignIn(input)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
  });

  it('refuses an expired challenge', async () => {
    const { authenticator } = await createUserWithPasskey();
    const input = await prepareSignIn(authenticator);
    await ownerDatabase.raw('update passkey_challenges set expires_at = now()');

    expectError(await postSignIn(input), 422, 'passkey_invalid');
  });

  it('refuses a removed passkey', async () => {
    const { user, authenticator, passkey } = await createUserWithPasskey();
    await user.delete(`/me/passkeys/${passkey.id}`).expect(204);

    expectError(await signIn(authenticator), 422, 'passkey_unknown');
  });
});

describe("another user's passkey", () => {
  it.each([
    'select from passkeys where credential_id = ?',
    'delete from passkeys where credential_id = ?',
    'select from app.lock_passkey(?)',
  ])('is not matched by %s', async sql => {
    const { credentialId } = await createUserWithPasskey();

    await expectRowCount((await createUser()).executeSql(sql, [credentialId]), 0);
  });
});

describe('POST /auth/sign-out-others', () => {
  it("revokes only the same user's other tokens", async () => {
    const user = await createUser();
    const clients = [user, await createUser(user.email), await createUser()];

    await user.post('/auth/sign-out-others').expect(204);

    const responses = await Promise.all(clients.map(client => client.get('/me')));
    expect(responses.map(response => response.status)).toEqual([200, 401, 200]);
  });

  it("removes the user's passkeys", async () => {
    const { user, authenticator } = await createUserWithPasskey();

    await user.post('/auth/sign-out-others');

    expectError(await signIn(authenticator), 422, 'passkey_unknown');
  });

  it('invalidates an unused sign-in code', async () => {
    const user = await createUser();
    await anonymous.post('/auth/code', { email: user.email });
    const code = mailer.sentMails.at(-1).subject.slice(0, 6);

    await user.post('/auth/sign-out-others');

    expectError(
      await anonymous.post('/auth/verify', { email: user.email, code }),
      422,
      'code_invalid',
    );
  });
});

describe('the association files', () => {
  it('name the iOS app', async () => {
    const { body } = await anonymous.get('/.well-known/apple-app-site-association');

    expect(body).toEqual({ webcredentials: { apps: ['ABCDE12345.app.kilopost'] } });
  });

  it('name the Android app', async () => {
    const { body } = await anonymous.get('/.well-known/assetlinks.json');

    expect(body[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'app.kilopost',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });
});

describe('a server without PASSKEY_DOMAIN', () => {
  beforeEach(() => {
    services.relyingParty = createRelyingParty({});
  });

  it('reports no support', async () => {
    expect((await anonymous.get('/auth/passkey/support')).body).toEqual({ isEnabled: false });
  });

  it('issues no challenge', async () => {
    expectError(await anonymous.post('/auth/passkey/challenge'), 422, 'passkeys_disabled');
  });
});

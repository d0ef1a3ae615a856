import { beforeEach, describe, expect, it } from 'vitest';
import {
  anonymous,
  createClient,
  createUser,
  expectError,
  expectFieldErrors,
  generateEmail,
} from '../support/client.js';
import { createProjectFixture, createResource, listResources } from '../support/projects.js';
import { mailer, ownerDatabase } from '../support/testServer.js';

async function requestCode(email, language) {
  await anonymous.post('/auth/code', { email, language }).expect(204);
  return /\d{6}/.exec(mailer.sentMails.at(-1).text)[0];
}

function verifyCode(email, code) {
  return anonymous.post('/auth/verify', { email, code });
}

async function failVerification(email, code, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)));
}

function setSessionIdleDays(user, dayCount) {
  return ownerDatabase('sessions')
    .where({ user_id: user.id })
    .update({ last_used_at: ownerDatabase.raw('now() - make_interval(days => ?)', [dayCount]) });
}

beforeEach(() => ownerDatabase('rate_limits').delete());

describe('POST /auth/code', () => {
  it.each([
    ['en', 'sign-in code'],
    ['zh', '登录验证码'],
  ])('writes the mail in language %s', async (language, expectedSubject) => {
    const email = generateEmail();

    const code = await requestCode(email, language);

    expect(mailer.sentMails.at(-1)).toMatchObject({
      to: email,
      subject: expect.stringContaining(expectedSubject),
      html: expect.stringContaining(code),
    });
  });

  it('stores only a hash of the code', async () => {
    const email = generateEmail();

    await requestCode(email);

    const stored = await ownerDatabase('sign_in_codes').where({ email }).first();
    expect(stored.code_hash).toMatch(/^[0-9a-f]{64}$/);
  });

  it('returns 429 for the sixth code to one address', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

    const response = await anonymous.post('/auth/code', { email });

    expectError(response, 429, 'rate_limited');
    expect(response.body.retryAfterSeconds).toBeGreaterThan(14 * 60);
  });

  it('returns 429 for the 201st code from one IP address', async () => {
    await Promise.all(Array.from({ length: 200 }, () => requestCode(generateEmail())));

    const response = await anonymous.post('/auth/code', { email: generateEmail() });

    expectError(response, 429, 'rate_limited');
  });

  it('names the field for an address that the mail server refuses permanently', async () => {
    const email = generateEmail();
    mailer.refusedAddresses.add(email);

    expectFieldErrors(await anonymous.post('/auth/code', { email }), 'email');
  });

  it('keeps returning 503, not 429, while mail cannot be sent', async () => {
    const email = generateEmail();
    mailer.failingAddresses.add(email);

    for (let attemptIndex = 0; attemptIndex < 6; attemptIndex++) {
      expectError(await anonymous.post('/auth/code', { email }), 503, 'mail_unavailable');
    }
  });
});

describe('POST /auth/verify', () => {
  it('creates the user and returns a working token', async () => {
    const email = generateEmail();

    const { body: session } = await verifyCode(email, await requestCode(email, 'zh'));

    expect(session.user).toMatchObject({
      email,
      displayName: '',
      language: 'zh',
      canCreateProjects: false,
    });
    expect((await createClient(session.token).get('/me')).body).toEqual(session.user);
  });

  it('matches the address without case or surrounding spaces', async () => {
    const user = await createUser('inspector@example.com');

    const response = await verifyCode(
      'INSPECTOR@example.com',
      await requestCode(' Inspector@Example.com '),
    );

    expect(response.body.user.id).toBe(user.id);
  });

  it('acceptance check 2: activates the membership of an invited contractor', async () => {
    const { admin, project } = await createProjectFixture();
    const email = generateEmail();
    await createResource(admin, '/members', {
      inviteEmail: email.toUpperCase(),
      role: 'contractor',
    });

    const { body: session } = await verifyCode(email, await requestCode(email));

    expect((await listResources(admin, '/members')).at(-1)).toMatchObject({
      userId: session.user.id,
      status: 'active',
    });
    const { body: projects } = await createClient(session.token).get('/projects');
    expect(projects.items).toMatchObject([{ id: project.id, role: 'contractor' }]);
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
  });

  it('refuses the code of another address', async () => {
    const code = await requestCode(generateEmail());

    expectError(await verifyCode(generateEmail(), code), 422, 'code_invalid');
  });

  it('refuses a code after 10 minutes', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await ownerDatabase.raw("update sign_in_codes set expires_at = expires_at - interval '10 min'");

    expectError(await verifyCode(email, code), 422, 'code_expired');
  });

  it('accepts the code after 4 wrong attempts', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await failVerification(email, code, 4);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('refuses the code after 5 wrong attempts', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await failVerification(email, code, 5);

    expectError(await verifyCode(email, code), 422, 'code_expired');
  });

  it('returns 429 after 15 wrong attempts for one address', async () => {
    const email = generateEmail();
    for (let codeIndex = 0; codeIndex < 3; codeIndex++) {
      await failVerification(email, await requestCode(email), 5);
    }

    expectError(await verifyCode(email, await requestCode(email)), 429, 'rate_limited');
  });
});

describe('sessions', () => {
  it.each([undefined, 'unknown'])('returns 401 for token %s', async token => {
    expectError(await createClient(token).get('/me'), 401, 'unauthenticated');
  });

  it('does not accept the stored hash as a token', async () => {
    const user = await createUser();
    const session = await ownerDatabase('sessions').where({ user_id: user.id }).first();

    expectError(await createClient(session.token_hash).get('/me'), 401, 'unauthenticated');
  });

  it('revokes only the token that signs out', async () => {
    const firstDevice = await createUser();
    const secondDevice = await createUser(firstDevice.email);

    await firstDevice.post('/auth/sign-out').expect(204);

    expect((await firstDevice.get('/me')).status).toBe(401);
    expect((await secondDevice.get('/me')).status).toBe(200);
  });

  it('expires a token after 60 days without use', async () => {
    const user = await createUser();
    await setSessionIdleDays(user, 60);

    expectError(await user.get('/me'), 401, 'unauthenticated');
  });

  it('restarts the 60 days when a token is used', async () => {
    const user = await createUser();
    await setSessionIdleDays(user, 59);

    await user.get('/me').expect(200);

    const session = await ownerDatabase('sessions').where({ user_id: user.id }).first();
    expect(Date.now() - Date.parse(session.last_used_at)).toBeLessThan(60_000);
  });
});

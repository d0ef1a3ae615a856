import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createConsoleMailer } from '../../dev/consoleMailer.js';
import { createDevApp } from '../../dev/devApp.js';
import { anonymous, createClient, expectError, generateEmail } from '../support/client.js';
import { ownerDatabase, services } from '../support/testServer.js';

function buildDevApp() {
  return createDevApp({ ...services, mailer: createConsoleMailer() }, ownerDatabase);
}

describe('GET /dev/latest-code', () => {
  it('returns a code that signs the address in', async () => {
    const client = supertest(buildDevApp());
    const email = generateEmail();
    await client.post('/auth/code').send({ email });
    await client.post('/auth/code').send({ email: generateEmail() });

    const { body } = await client.get('/dev/latest-code').query({ email });

    expect((await client.post('/auth/verify').send(body)).body.user.email).toBe(email);
  });

  it('returns 404 before any code is sent', async () => {
    expectError(await supertest(buildDevApp()).get('/dev/latest-code'), 404, 'not_found');
  });
});

describe('POST /dev/sign-in', () => {
  it('returns a working token', async () => {
    const email = generateEmail();

    const { body } = await supertest(buildDevApp()).post('/dev/sign-in').send({ email });

    expect((await createClient(body.token).get('/me')).body.email).toBe(email);
  });

  it('returns 403 to a caller that is not on loopback', async () => {
    const app = buildDevApp().set('trust proxy', 1);

    const response = await supertest(app)
      .post('/dev/sign-in')
      .set('X-Forwarded-For', '192.0.2.1')
      .send({ email: generateEmail() });

    expectError(response, 403, 'forbidden');
  });

  it('does not exist in the production app', async () => {
    expectError(await anonymous.post('/dev/sign-in', { email: generateEmail() }), 404, 'not_found');
  });
});

describe('CORS', () => {
  it('exposes X-Server-Time to a loopback origin', async () => {
    const response = await supertest(buildDevApp())
      .get('/health')
      .set('Origin', 'http://localhost:8082');

    expect(response.headers).toMatchObject({
      'access-control-allow-origin': 'http://localhost:8082',
      'access-control-expose-headers': 'X-Server-Time',
    });
  });

  it('allows no other origin', async () => {
    const response = await supertest(buildDevApp())
      .get('/health')
      .set('Origin', 'http://localhost.example.com');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

import { describe, expect, it } from 'vitest';
import { createSignInMail } from '../src/auth/signInMail.js';
import { createSmtpMailer } from '../src/mail/mailer.js';
import { startSmtpServer } from './support/smtpServer.js';

const SENDER = 'Kilopost <no-reply@example.com>';
const MAIL = createSignInMail('inspector@example.com', '012345', 'zh');

describe('createSmtpMailer', () => {
  it('delivers Chinese text and HTML unchanged', async () => {
    const { smtpUrl, messages } = await startSmtpServer();

    await createSmtpMailer(smtpUrl, SENDER).sendMail(MAIL);

    expect(messages).toMatchObject([
      {
        from: { value: [{ address: 'no-reply@example.com' }] },
        to: { text: MAIL.to },
        subject: MAIL.subject,
        text: MAIL.text,
        html: MAIL.html,
      },
    ]);
  });

  it.each([
    [550, 'onRcptTo', 'UndeliverableMailError'],
    [554, 'onData', 'UndeliverableMailError'],
    [450, 'onRcptTo', 'Error'],
    [550, 'onMailFrom', 'Error'],
  ])('rejects for reply %i from %s with an %s', async (responseCode, handlerName, errorName) => {
    const { smtpUrl } = await startSmtpServer({
      [handlerName](addressOrStream, _session, callback) {
        addressOrStream.resume?.();
        callback(Object.assign(new Error('Refused'), { responseCode }));
      },
    });

    await expect(createSmtpMailer(smtpUrl, SENDER).sendMail(MAIL)).rejects.toMatchObject({
      name: errorName,
      message: expect.stringContaining(`${responseCode} Refused`),
    });
  });

  it('rejects after the timeout in the URL when the server sends no greeting', async () => {
    const { smtpUrl } = await startSmtpServer({ onConnect: () => undefined });

    const delivery = createSmtpMailer(`${smtpUrl}?greetingTimeout=200`, SENDER).sendMail(MAIL);

    await expect(delivery).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});

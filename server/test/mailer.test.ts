import { describe, expect, it } from 'vitest';
import { createSignInMail } from '../src/auth/signInMail.js';
import { createSmtpMailer } from '../src/mail/mailer.js';
import { startSmtpServer } from './support/smtpServer.js';

const SENDER = 'Kilopost <no-reply@example.com>';
const MAIL = createSignInMail('inspector@example.com', '012345', 'zh');

/** Returns the mailer's error when the SMTP server's `handlerName` answers with `reply`. */
async function sendRefusedMail(handlerName, reply) {
  const [, responseCode, text] = /^(\d+) (.*)/.exec(reply);
  const { smtpUrl } = await startSmtpServer({
    [handlerName](addressOrStream, _session, callback) {
      addressOrStream.resume?.();
      callback(Object.assign(new Error(text), { responseCode: Number(responseCode) }));
    },
  });
  return createSmtpMailer(smtpUrl, SENDER)
    .sendMail(MAIL)
    .catch(error => error);
}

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
    '550 5.1.1 Recipient address rejected: User unknown',
    '550 5.1.2 Recipient address rejected: Domain not found',
    '556 5.1.10 Domain does not accept mail',
  ])('reports the address as undeliverable for reply %j', async reply => {
    const error = await sendRefusedMail('onRcptTo', reply);

    expect(error).toMatchObject({
      name: 'UndeliverableMailError',
      message: expect.stringContaining(reply),
    });
  });

  it.each([
    ['onMailFrom', '550 5.1.1 Sender unknown'],
    ['onRcptTo', '450 4.1.1 Recipient address rejected: Address verification in progress'],
    ['onRcptTo', '530 5.7.0 Authentication required'],
    ['onRcptTo', '550 Relay not permitted'],
    ['onRcptTo', '552 5.2.2 Mailbox full'],
    ['onRcptTo', '553 5.1.8 Sender address rejected: Domain not found'],
    ['onRcptTo', '554 5.7.1 Relay access denied'],
    ['onData', '550 5.4.5 Daily sending quota exceeded'],
    ['onData', '554 Message rejected: Email address is not verified'],
  ])('allows a retry when %s replies %j', async (handlerName, reply) => {
    const error = await sendRefusedMail(handlerName, reply);

    expect(error).toMatchObject({ name: 'Error', message: expect.stringContaining(reply) });
  });

  it('rejects after the timeout in the URL when the server sends no greeting', async () => {
    const { smtpUrl } = await startSmtpServer({ onConnect: () => undefined });

    const delivery = createSmtpMailer(`${smtpUrl}?greetingTimeout=200`, SENDER).sendMail(MAIL);

    await expect(delivery).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});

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

  it('rejects when the server refuses the recipient', async () => {
    const { smtpUrl } = await startSmtpServer({
      onRcptTo: (_address, _session, callback) => callback(new Error('Unknown user')),
    });

    await expect(createSmtpMailer(smtpUrl, SENDER).sendMail(MAIL)).rejects.toThrow('Unknown user');
  });

  it('rejects after the timeout in the URL when the server sends no greeting', async () => {
    const { smtpUrl } = await startSmtpServer({ onConnect: () => undefined });

    const delivery = createSmtpMailer(`${smtpUrl}?greetingTimeout=200`, SENDER).sendMail(MAIL);

    await expect(delivery).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});

import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a loopback SMTP listener that collects parsed messages, by default for the current test. */
export async function startSmtpServer(options, registerCleanup = onTestFinished) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, callback) {
      messages.push(await simpleParser(stream));
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  registerCleanup(() => new Promise(resolve => smtpServer.close(resolve)));
  return { smtpUrl: `smtp://127.0.0.1:${listener.address().port}`, messages };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

interface MailSink {
  url: string;
  stopListening(): void;
}

/** Starts a loopback SMTP server that accepts and discards every message. */
export async function startMailSink(): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => stream.resume().on('end', () => callback()),
  });
  // Killing the API resets its connections.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stopListening: () => smtpServer.close(),
  };
}

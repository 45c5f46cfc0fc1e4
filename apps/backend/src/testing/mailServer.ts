import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { addCleanup, LOOPBACK_HOST } from '@tableside/test';
import { SMTPServer } from 'smtp-server';

export const REJECTED_EMAIL = 'rejected@example.test';

export interface MailServer {
  url: string;
  /** Returns the code in the most recent message to `email`. */
  readCode(email: string): string;
}

export async function startMailServer(): Promise<MailServer> {
  const messagesByEmail = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address === REJECTED_EMAIL ? new Error(`${address} does not exist`) : null),
    async onData(stream, { envelope }, done) {
      const message = await readText(stream);
      for (const { address } of envelope.rcptTo) messagesByEmail.set(address, message);
      done();
    },
  });
  const server = smtpServer.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  addCleanup(() => void server.close());

  return {
    url: `smtp://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    readCode(email) {
      const code = /sign in: (\d{6})/.exec(messagesByEmail.get(email) ?? '')?.[1];
      if (code === undefined) throw new Error(`No code was sent to email "${email}"`);
      return code;
    },
  };
}

import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

export interface Mail {
  to: string[];
  /** Headers and body, as they came. */
  raw: string;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export interface MailSink {
  url: string;
  messages: Mail[];
  /** While true, every mail is refused. */
  refuses: boolean;
  /** The code in the newest mail to that address. It is there once `requestCode` has been answered. */
  codeFor(email: string): string;
  close(): Promise<void>;
}

export async function startMailSink(): Promise<MailSink> {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream: SMTPServerDataStream, session: SMTPServerSession, done: (error?: Error) => void): void {
      text(stream).then((raw) => {
        if (sink.refuses) return done(new Error('Refused'));
        sink.messages.push({ to: session.envelope.rcptTo.map(({ address }) => address.toLowerCase()), raw });
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => {});
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  const sink: MailSink = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    messages: [],
    refuses: false,
    codeFor(email: string): string {
      const mail = sink.messages.findLast(({ to }) => to.includes(email.trim().toLowerCase()));
      const code = /code is (\d{6})/.exec(mail?.raw ?? '')?.[1];
      if (!code) throw new Error(`No code was mailed to ${email}.`);
      return code;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return sink;
}

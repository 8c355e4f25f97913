import { isIP } from 'node:net';
import { MINUTE, SECOND, type ServerInfo, timings } from '@nudge/protocol';
import { createTransport, type Transporter } from 'nodemailer';
import type { Config } from '../../config.ts';
import type { LogStream } from '../log.ts';

export interface Mailer {
  delivery: ServerInfo['codeDelivery'];
  sendCode(email: string, code: string): Promise<void>;
}

function senderOf({ mailFrom, publicUrl }: Config, smtp: URL): string {
  if (mailFrom) return mailFrom;
  const user = decodeURIComponent(smtp.username);
  if (user.includes('@')) return user;
  const host = publicUrl ? new URL(publicUrl).hostname : 'localhost';
  return `nudge@${isIP(host) || host.startsWith('[') ? 'localhost' : host}`;
}

export function createSmtpTransport(smtpUrl: string): Transporter {
  const url = new URL(smtpUrl);
  // A mail server that hangs must fail before the device gives up on the call. The host's own values win.
  for (const limit of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(limit)) url.searchParams.set(limit, String(8 * SECOND));
  }
  return createTransport(url.href);
}

export function createMailer(config: Config, terminal: LogStream): Mailer {
  if (!config.smtpUrl) {
    return {
      delivery: 'terminal',
      sendCode: async (email, code) => void terminal.write(`Sign-in code for ${email}: ${code}\n`),
    };
  }

  const transport = createSmtpTransport(config.smtpUrl);
  const from = { name: 'Urgent Nudge', address: senderOf(config, new URL(config.smtpUrl)) };
  return {
    delivery: 'email',
    async sendCode(email: string, code: string): Promise<void> {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: `${code} is your Urgent Nudge code`,
        text: [
          `Your sign-in code is ${code}.`,
          `It works for ${timings.codeLifetime / MINUTE} minutes. Do not share it with anyone.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      });
    },
  };
}

import { createTransport } from 'nodemailer';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Database } from '../database/tables';
import type { Api } from '../http/api';
import { THROTTLE_SECONDS } from '../http/throttle';
import { createResetLink, RESET_LINK_MINUTES } from './reset';

export interface ResetMailOptions {
  database: Database;
  mailFrom?: string;
  /** Never taken from a request, whose Host header anyone can forge. */
  siteUrl: () => string;
}

const MAILS_PER_ACCOUNT = 5;
const SMTP_PATIENCE_MS = 20_000;

function mailText(link: string): string {
  return [
    'Open this link to choose a new password for Fleet Installation Log:',
    link,
    `It works once, for ${RESET_LINK_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  ].join('\n\n');
}

/** Mail goes out behind the answer, so that neither its timing nor a failure tells who has an account. */
export function resetMailer(api: Api, smtpUrl: string, options: ResetMailOptions): (email: string) => void {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_PATIENCE_MS,
    socketTimeout: SMTP_PATIENCE_MS,
  });
  const requests = new RateLimiterMemory({ points: MAILS_PER_ACCOUNT, duration: THROTTLE_SECONDS });
  const underWay = new Set<Promise<unknown>>();

  async function send(email: string): Promise<void> {
    const siteUrl = options.siteUrl();
    if ((await requests.penalty(email)).consumedPoints > MAILS_PER_ACCOUNT) return;
    const link = await createResetLink(options.database, siteUrl, email);
    if (!link) return;
    await transport.sendMail({
      from: options.mailFrom ?? { name: 'Fleet Installation Log', address: `fleetlog@${new URL(siteUrl).hostname}` },
      to: { name: '', address: email },
      subject: 'Reset your password',
      text: mailText(link),
    });
  }

  api.addHook('onClose', async () => {
    await Promise.all(underWay);
    transport.close();
  });

  return (email) => {
    const sending = send(email)
      .catch((error: unknown) => api.log.error({ err: error }, 'A reset link could not be sent by SMTP_URL.'))
      .finally(() => underWay.delete(sending));
    underWay.add(sending);
  };
}

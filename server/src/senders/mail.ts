import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import type { Deliver } from './code-sender';
import { SendFailure } from './send-failure';

export function mailDelivery(url: string, { MAIL_FROM, SEND_TIMEOUT_MS }: Settings): Deliver {
  const transport = createTransport(url);
  return async (address, { subject, text }) => {
    const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
    await transport
      .sendMail({ from: MAIL_FROM, to: { name: '', address }, subject, text, signal })
      .catch((error: Error & { code?: string; responseCode?: number }) => {
        const reason = [error.code ?? error.name, error.responseCode].filter(Boolean).join(' ');
        const details = { answer: error.message, mayStillArrive: signal.aborted };
        throw new SendFailure(`The mail server did not take the message (${reason})`, details);
      });
  };
}

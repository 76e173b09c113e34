import { channelOf, type Channel } from '@dental/core/identifier';
import { isLive, type Settings } from '../settings';
import { codeMessage } from './code-message';
import type { CodeSender, Deliver } from './code-sender';
import { localSender } from './local-sender';
import { mailDelivery } from './mail';
import { smsDelivery } from './sms';

/** The channels that are set up. With none, a development server prints its messages. */
export function chooseSender(settings: Settings): CodeSender {
  const deliveries = new Map<Channel, Deliver>();
  if (settings.SMS_URL) deliveries.set('sms', smsDelivery(settings.SMS_URL, settings));
  if (settings.SMTP_URL) deliveries.set('email', mailDelivery(settings.SMTP_URL, settings));
  if (deliveries.size === 0) {
    if (isLive(settings))
      throw new Error('A production server needs a real sender for sign-in codes. Set SMS_URL or SMTP_URL.');
    return localSender(console.log);
  }

  const sendNotice: Deliver = async (identifier, notice) => {
    const channel = channelOf(identifier);
    const deliver = deliveries.get(channel);
    if (!deliver) throw new Error(`No sender is set up for ${channel}`);
    await deliver(identifier, notice);
  };
  return {
    channels: [...deliveries.keys()],
    sendNotice,
    sendCode: (identifier, code, language) => sendNotice(identifier, codeMessage(code, language)),
  };
}

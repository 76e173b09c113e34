import { channelOf } from '@dental/core/identifier';
import { Command } from 'commander';
import { chooseSender } from '../senders/choose-sender';
import { SendFailure } from '../senders/send-failure';
import { isLive, readSettings } from '../settings';
import { accountArgument } from './account-argument';

/** Longer than one SMS and in both scripts, so that a gateway which cuts or garbles shows it. */
const TEST_NOTICE = {
  subject: 'Dental Supplies test message',
  text: 'Dental Supplies test message. رسالة تجريبية من مستلزمات الأسنان. It is whole if it ends with: END',
};

const ADVICE: [cause: RegExp, advice: string][] = [
  [/ECONNREFUSED/, 'Nothing listens at that address and port. Is it running?'],
  [/ENOTFOUND|EAI_AGAIN|EDNS/, 'That host name is unknown. Check its spelling.'],
  [/certificate|CERT/, 'Its certificate is not trusted. For one of your own, set NODE_EXTRA_CA_CERTS.'],
  [/wrong version number/, 'That port does not start with TLS. Use smtp:// with requireTLS=true.'],
  [/EAUTH|answered 40[13]/, 'It refused the user name or password.'],
  [/answered 3\d\d/, 'It redirects, which is not followed. Use the address that it leads to.'],
  [/answered 404/, 'It has no such path. Check the address.'],
  [/EENVELOPE/, 'It refused the sender or the recipient. Check MAIL_FROM.'],
];

function explain(failure: SendFailure): string {
  const answer = failure.answer();
  const [, advice] = ADVICE.find(([cause]) => cause.test(`${failure.message} ${answer}`)) ?? [];
  const late = failure.mayStillArrive && 'Time ran out (SEND_TIMEOUT_MS). The message may still arrive.';
  return [`${failure.message}.`, answer && `It said: ${answer.trim()}`, late || advice]
    .filter(Boolean)
    .join('\n');
}

export const testMessageCommand = new Command('test-message')
  .description('send one message through the SMS gateway or the mail server, and say what went wrong')
  .addArgument(accountArgument())
  .action(async (identifier: string) => {
    const settings = readSettings(process.env);
    const sender = chooseSender(settings);
    const channel = channelOf(identifier);
    if (!isLive(settings) || !sender.channels.includes(channel))
      throw new Error(`Nothing was sent. Set ${channel === 'sms' ? 'SMS_URL' : 'SMTP_URL'} first.`);
    await sender.sendNotice(identifier, TEST_NOTICE).catch((error: unknown) => {
      throw error instanceof SendFailure ? new Error(explain(error)) : error;
    });
    console.log(
      `Handed over. Check that ${identifier} gets this, with the Arabic readable:\n${TEST_NOTICE.text}`,
    );
  });

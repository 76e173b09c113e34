import type { CodeSender } from './code-sender';

/** Prints each message in place of sending it. */
export function localSender(print: (line: string) => void): CodeSender {
  return {
    channels: ['sms', 'email'],
    sendCode: async (identifier, code) => print(`Sign-in code for ${identifier}: ${code}`),
    sendNotice: async (identifier, { text }) => print(`Message for ${identifier}: ${JSON.stringify(text)}`),
  };
}

import type { Channel } from '@dental/core/identifier';
import type { Language } from '@dental/core/language';

export interface Notice {
  subject: string;
  text: string;
}

/** Reaches a user at the number or address that they sign in with. */
export interface CodeSender {
  channels: readonly Channel[];
  sendCode(identifier: string, code: string, language: Language): Promise<void>;
  sendNotice(identifier: string, notice: Notice): Promise<void>;
}

/** Carries messages over one channel. It fails with a `SendFailure`. */
export type Deliver = (identifier: string, notice: Notice) => Promise<void>;

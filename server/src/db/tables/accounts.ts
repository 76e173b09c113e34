import type { Role } from '@dental/core/accounts';
import type { Language } from '@dental/core/language';
import type { Generated } from 'kysely';

export interface User {
  id: string;
  /** The number or address that the user signs in with. */
  authId: string;
  name: string;
  role: Role;
  studyYear: number | null;
  language: Language;
  createdAt: number;
  deleteRequestedAt: number | null;
}

/** How many codes have gone out in a span of time, and when the span began. */
interface CodeCount {
  codesSent: Generated<number>;
  countedSince: Generated<number>;
}

export interface AccountTables {
  users: User;
  tokens: { hash: string; userId: string; lastUsedAt: number };
  /** `answer` is deflated JSON. */
  writeKeys: { key: string; userId: string; requestHash: string; answer: Buffer; createdAt: number };
  signInAttempts: CodeCount & {
    identifier: string;
    lastSentAt: Generated<number>;
    wrongTries: Generated<number>;
    lastWrongAt: Generated<number>;
  };
  signInCodes: { identifier: string; hash: string; expiresAt: number };
  /** One row for each IP address that has asked for a code lately. */
  signInSources: CodeCount & { addressHash: string };
  /** One row for each purge whose deleted bytes may still be in the database's files. */
  pendingScrubs: { id: string };
}

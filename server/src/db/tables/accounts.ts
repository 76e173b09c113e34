import type { Role } from '@dental/core/accounts';
import type { Language } from '@dental/core/language';
import type { Generated } from 'kysely';
import type { Flag } from './flag';

export interface User {
  id: string;
  /** The number or address that the user signs in with. */
  authId: string;
  /** An address without its +tag, if it has one. Accounts that share it have one owner, and one set of limits. */
  untaggedId: string | null;
  name: string;
  role: Role;
  studyYear: number | null;
  faculty: string | null;
  language: Language;
  createdAt: number;
  deleteRequestedAt: number | null;
  blockedAt: number | null;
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
  issuedCodes: { hash: string; identifier: string; expiresAt: number; reusable: Flag };
  /** For each Cairo day, the codes sent by SMS to new numbers that have not signed in. */
  unusedSmsCodes: { date: string; count: number };
  upkeep: {
    name: 'jobs_ran' | 'clock_doubted' | 'backup_tried' | 'backup_made' | 'backup_failed';
    at: number;
  };
  /** One row for each purge whose deleted bytes may still be in the database's files. */
  pendingScrubs: { id: string };
}

export function ownerOf({ authId, untaggedId }: User): string {
  return untaggedId ?? authId;
}

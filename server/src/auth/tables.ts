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

export interface AccountTables {
  users: User;
  tokens: { hash: string; userId: string; lastUsedAt: number };
  signInAttempts: {
    identifier: string;
    lastSentAt: Generated<number>;
    wrongTries: Generated<number>;
    lastWrongAt: Generated<number>;
  };
  signInCodes: { identifier: string; hash: string; expiresAt: number };
}

import { cairoDate } from '@dental/core/cairo';
import type { Context } from '../context';
import { IDENTIFIER_SPAN, SOURCE_SPAN, WRONG_TRIES_MEMORY } from './code-limits';
import { TOKEN_LIFETIME } from './tokens';

/** Also keeps the numbers of people who never finished signing in from piling up. */
export async function forgetExpiredSignIns({ db, clock }: Context): Promise<void> {
  const now = clock();
  await db
    .deleteFrom('signInAttempts')
    .where('lastSentAt', '<', now - IDENTIFIER_SPAN)
    .where('lastWrongAt', '<', now - WRONG_TRIES_MEMORY)
    .execute();
  await db
    .deleteFrom('signInSources')
    .where('countedSince', '<', now - SOURCE_SPAN)
    .execute();
  await db.deleteFrom('issuedCodes').where('expiresAt', '<', now).execute();
  await db.deleteFrom('unusedSmsCodes').where('date', '<', cairoDate(now)).execute();
  await db
    .deleteFrom('tokens')
    .where('lastUsedAt', '<', now - TOKEN_LIFETIME)
    .execute();
}

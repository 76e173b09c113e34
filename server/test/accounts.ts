import type { Profile } from '@dental/core/api/accounts';
import { onTestFinished } from 'vitest';
import { TestBranch, type Account } from './branch';
import { Client } from './client';

export async function askForCode(branch: TestBranch, identifier: string): Promise<string> {
  await branch.guest.call('POST /auth/request-code', { body: { identifier } });
  return branch.lastCodeFor(identifier);
}

/** Signs in as on a new device, and names the account if `details` are given. */
export async function signInAs(
  branch: TestBranch,
  identifier: string,
  details?: Pick<Profile, 'name'>,
): Promise<Account> {
  const code = await askForCode(branch, identifier);
  const { token, profile } = await branch.guest.call('POST /auth/verify', { body: { identifier, code } });
  const client = new Client(branch.url, token);
  const named = details && (await client.call('PATCH /me', { body: details }));
  return Object.assign(client, { identifier, profile: named ?? profile });
}

export function storageOf({ context: { settings } }: TestBranch): NodeJS.ProcessEnv {
  return { DATA_DIR: settings.DATA_DIR, DATABASE_URL: settings.DATABASE_URL };
}

/** Another server on the branch's database and clock. */
export async function secondInstance(
  branch: TestBranch,
  environment: NodeJS.ProcessEnv = {},
): Promise<TestBranch> {
  const second = new TestBranch();
  await second.start({ ...storageOf(branch), ...environment }, { clock: () => branch.now });
  onTestFinished(() => second.close());
  return second;
}

export function tally(outcomes: string[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

import { CODE_LIFETIME_MINUTES } from '@dental/core/accounts';
import { parseWholeNumber } from '@dental/core/digits';
import { Command } from 'commander';
import { issueCode } from '../auth/issued-codes';
import { change } from '../db/change';
import { accountArgument } from './account-argument';
import { withDatabase } from './with-database';

const MOST_DAYS = 30;

function parseDays(typed: string): number {
  const days = parseWholeNumber(typed);
  if (!days || days > MOST_DAYS) throw new Error(`Give a number of days from 1 to ${MOST_DAYS}.`);
  return days;
}

export const codeCommand = new Command('code')
  .description('issue a sign-in code that no lock-out blocks')
  .addArgument(accountArgument())
  .argument(
    '[days]',
    'let a customer’s code be used again for this long, as an app store’s reviewer needs',
    parseDays,
  )
  .action(async (identifier: string, days: number | undefined) => {
    const code = await withDatabase((context) =>
      change(context, null, (current) => issueCode(current, identifier, days)),
    );
    const lasts = days ? `for ${days} days` : `once, within ${CODE_LIFETIME_MINUTES} minutes`;
    console.log(`Code for ${identifier}: ${code.replace(/\d{4}(?=\d)/g, '$& ')}`);
    console.log(`It works ${lasts}. On Sign in, choose "I have a code from the branch".`);
  });

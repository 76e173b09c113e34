import { STAFF_ROLES } from '@dental/core/accounts';
import { parseIdentifier } from '@dental/core/identifier';
import { Argument, Command } from 'commander';
import { grantRole } from '../auth/users';
import { change } from '../db/change';
import { withDatabase } from './with-database';

export const staffCommand = new Command('staff')
  .description('make an account staff or a manager, creating it if need be')
  .argument('<account>', 'Egyptian mobile number or e-mail address')
  .addArgument(new Argument('<role>').choices(STAFF_ROLES))
  .action(async (account: string, role: (typeof STAFF_ROLES)[number]) => {
    const identifier = parseIdentifier(account);
    if (!identifier) throw new Error(`"${account}" is not an Egyptian mobile number or an e-mail address.`);
    await withDatabase((context) => change(context, null, (current) => grantRole(current, identifier, role)));
    console.log(`${identifier} now has the role ${role}.`);
  });

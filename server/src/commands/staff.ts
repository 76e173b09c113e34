import { STAFF_ROLES } from '@dental/core/accounts';
import { Argument, Command } from 'commander';
import { grantRole } from '../auth/users';
import { change } from '../db/change';
import { withDatabase } from './with-database';
import { accountArgument } from './account-argument';

export const staffCommand = new Command('staff')
  .description('make an account staff or a manager, creating it if need be')
  .addArgument(accountArgument())
  .addArgument(new Argument('<role>').choices(STAFF_ROLES))
  .action(async (identifier: string, role: (typeof STAFF_ROLES)[number]) => {
    await withDatabase((context) => change(context, null, (current) => grantRole(current, identifier, role)));
    console.log(`${identifier} now has the role ${role}.`);
  });

#!/usr/bin/env node
import { program } from 'commander';
import { staffCommand } from './commands/staff';
import { startCommand } from './commands/start';

program.name('dental-supplies').description('The server of a dental supplies branch');
program.addCommand(startCommand);
program.addCommand(staffCommand);

await program.parseAsync().catch((error: Error) => program.error(error.message));

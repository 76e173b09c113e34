#!/usr/bin/env node
import { program } from 'commander';
import { importCommand } from './commands/import';
import { exportCommand } from './commands/export';
import { backupCommand } from './commands/backup';
import { restoreCommand } from './commands/restore';
import { moveCommand } from './commands/move-to-postgres';
import { codeCommand } from './commands/code';
import { demoCommand } from './commands/demo';
import { staffCommand } from './commands/staff';
import { startCommand } from './commands/start';
import { testMessageCommand } from './commands/test-message';

program.name('dental-supplies').description('The server of a dental supplies branch');
program.addCommand(startCommand);
program.addCommand(staffCommand);
program.addCommand(codeCommand);
program.addCommand(testMessageCommand);
program.addCommand(importCommand);
program.addCommand(exportCommand);
program.addCommand(backupCommand);
program.addCommand(restoreCommand);
program.addCommand(moveCommand);
program.addCommand(demoCommand);

await program.parseAsync().catch((error: Error) => program.error(error.message));

import type { FastifyBaseLogger } from 'fastify';
import type { BackgroundWork } from './background';
import type { Records } from './db/change';
import type { CodeSender } from './senders/code-sender';
import type { Settings } from './settings';

export interface Context extends Records {
  settings: Settings;
  sender: CodeSender;
  background: BackgroundWork;
  log: FastifyBaseLogger;
}

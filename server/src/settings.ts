import { resolve } from 'node:path';
import { z } from 'zod';
import { senderVariables } from './senders/settings';

const variables = z.object({
  NODE_ENV: z.string().default('development'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('./data')
    .transform((path) => resolve(path)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  ...senderVariables,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

export type Settings = z.output<typeof variables>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const parsed = variables.safeParse(given);
  if (!parsed.success) throw new Error(`These settings are wrong:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}

export function isProduction(settings: Settings): boolean {
  return settings.NODE_ENV === 'production';
}

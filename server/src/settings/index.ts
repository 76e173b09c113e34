import { resolve } from 'node:path';
import { VERSION_FORM } from '@dental/core/app-version';
import { z } from 'zod';
import { hasSmsPlaceholders, senderVariables } from './senders';

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], {
  error: 'Must list the proxies’ IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
});

const variables = z
  .object({
    NODE_ENV: z.string().default('development'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .default('./data')
      .transform((path) => resolve(path)),
    BACKUP_DIR: z
      .string()
      .default('./backups')
      .transform((path) => resolve(path)),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(proxyAddress))
      .optional(),
    CALLS_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
    MIN_APP_VERSION: z.string().regex(VERSION_FORM, 'Must be a version, such as 0.3.0').optional(),
    ...senderVariables,
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  })
  .refine(hasSmsPlaceholders, {
    path: ['SMS_URL'],
    error: 'It or SMS_JSON must hold {to} or {digits}, and {text} or {hex}',
  });

export type Settings = z.output<typeof variables>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const parsed = variables.safeParse(given);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(`These settings are wrong. ${faults.join('; ')}`);
}

/** Real customers can reach a shop that has a real sender, whatever `NODE_ENV` says. */
export function isLive({ NODE_ENV, SMS_URL, SMTP_URL }: Settings): boolean {
  return NODE_ENV === 'production' || Boolean(SMS_URL ?? SMTP_URL);
}

import { z } from 'zod';

const LEAST_CODES_PER_IP = 1000;

const smsTemplate = z
  .url({ protocol: /^https?$/ })
  .regex(/^[^{}#]*\/\/[^/?{}]+[/?][^#]*$/, 'Placeholders belong in the path or the query');

function isJson(text: string): boolean {
  try {
    return typeof JSON.parse(text) === 'object';
  } catch {
    return false;
  }
}

/** Whether the gateway would be told both to whom and what to send. */
export function hasSmsPlaceholders({
  SMS_URL,
  SMS_JSON = '',
}: {
  SMS_URL?: string;
  SMS_JSON?: string;
}): boolean {
  return !SMS_URL || [/\{(to|digits)\}/, /\{(text|hex)\}/].every((wanted) => wanted.test(SMS_URL + SMS_JSON));
}

export const senderVariables = {
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Dental Supplies <no-reply@localhost>'),
  SMS_URL: smsTemplate.optional(),
  SMS_METHOD: z.enum(['GET', 'POST']).default('GET'),
  SMS_JSON: z.string().refine(isJson, 'Must be JSON, with the placeholders inside its strings').optional(),
  SMS_SUCCESS: z.string().optional(),
  /** The app gives up on a call after 15 seconds, so it must hear of a failure before then. */
  SEND_TIMEOUT_MS: z.coerce.number().int().min(1).max(14_000).default(10_000),
  CODES_PER_IP: z.coerce.number().int().min(LEAST_CODES_PER_IP).default(3000),
  UNUSED_SMS_PER_DAY: z.coerce.number().int().min(1).default(2000),
};

import { z } from 'zod';
import { CUSTOMER_ROLES, INTERN_YEAR, MAX_NAME_LENGTH, ROLES } from '../accounts';
import { cleanTyped } from '../digits';
import { parseIdentifier } from '../identifier';
import { LANGUAGES } from '../language';
import { date, instant, parsedText, text, uuid } from './fields';
import type { RouteTable } from './route';

export const MAX_FACULTY_LENGTH = 80;

export const identifier = parsedText(parseIdentifier).describe(
  'An Egyptian mobile number or an e-mail address',
);
export const personName = text(MAX_NAME_LENGTH).min(1);
export const studyYear = z.int().min(1).max(INTERN_YEAR);

const faculty = text(MAX_FACULTY_LENGTH)
  .nullable()
  .describe('As kits name it. Null until asked, and empty for any other');

export const profile = z.object({
  id: uuid,
  name: z.string().describe('Empty until the user has given one'),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  role: z.enum(ROLES),
  studyYear: studyYear.nullable(),
  faculty: faculty.optional(),
  language: z.enum(LANGUAGES),
  createdAt: instant,
  deleteRequestedAt: instant.nullable(),
  purgeOn: date.nullable().describe('The Cairo date on which the account will be erased'),
});
export type Profile = z.output<typeof profile>;

export const accountRoutes = {
  'POST /auth/request-code': {
    summary: 'Send a one-time code',
    access: 'public',
    body: z.object({ identifier }),
    response: z.object({
      resendAfterSeconds: z.int(),
      isDelayed: z.boolean().describe('The gateway has not confirmed the code, which works if it comes'),
      newNumbersPaused: z.boolean().describe('Today no more SMS go to numbers without an account'),
    }),
    refuses: [
      'channel_unavailable',
      'locked_out',
      'too_soon',
      'too_many_codes',
      'network_busy',
      'send_failed',
    ],
  },
  'POST /auth/verify': {
    summary: 'Trade a code for a token, creating the account if it is new',
    access: 'public',
    body: z.object({ identifier, code: parsedText((code) => cleanTyped(code).replace(/\s/g, '')) }),
    response: z.object({ token: z.string(), profile }),
    refuses: ['wrong_code'],
  },
  'POST /auth/sign-out': { summary: "End this device's token", access: 'user', signsOut: true },
  'GET /me': { summary: "The caller's profile", access: 'user', response: profile },
  'PATCH /me': {
    summary: "Change the caller's profile",
    access: 'user',
    body: z
      .object({
        name: personName,
        role: z.enum(CUSTOMER_ROLES),
        studyYear: studyYear.nullable(),
        faculty,
        language: z.enum(LANGUAGES),
      })
      .partial(),
    response: profile,
  },
  'DELETE /me': {
    summary: 'Ask for deletion: signs out every device, cancels Placed orders, and purges after 30 days',
    access: 'user',
    signsOut: true,
    response: profile,
    refuses: ['last_manager'],
  },
  'POST /me/keep': { summary: 'Take back a request for deletion', access: 'user', response: profile },
} satisfies RouteTable;

import { z } from 'zod';
import { ROLES, STAFF_ROLES } from '../accounts';
import { identifier } from './accounts';
import { byUuid, uuid } from './fields';
import type { RouteTable } from './route';

export const teamMember = z.object({
  id: uuid,
  name: z.string().describe('Empty until they have signed in'),
  identifier: z.string(),
  role: z.enum(ROLES),
  isLeaving: z.boolean().describe('They have asked for their account to be deleted'),
});
export type TeamMember = z.output<typeof teamMember>;

const blockedAccount = teamMember.pick({ id: true, name: true, identifier: true });
export type BlockedAccount = z.output<typeof blockedAccount>;

export const teamRoutes = {
  'GET /admin/team': {
    summary: 'Managers, then staff',
    access: 'manager',
    response: z.object({ members: z.array(teamMember) }),
  },
  'PUT /admin/team': {
    summary: 'Grant a role, creating the account if need be',
    access: 'manager',
    body: z.object({ identifier, role: z.enum(STAFF_ROLES) }),
    response: teamMember,
    refuses: ['last_manager'],
  },
  'DELETE /admin/team/:id': {
    summary: "Withdraw a role; the account is signed out everywhere, and stays as a customer's",
    access: 'manager',
    params: byUuid,
    refuses: ['last_manager'],
  },
  'GET /admin/blocked': {
    summary: 'Blocked customers',
    access: 'manager',
    response: z.object({ accounts: z.array(blockedAccount) }),
  },
  'PUT /admin/blocked/:id': {
    summary: 'Stop a customer from ordering, and cancel their open orders',
    access: 'manager',
    params: byUuid,
    response: z.object({ cancelled: z.int() }),
  },
  'DELETE /admin/blocked/:id': { summary: 'Let a customer order again', access: 'manager', params: byUuid },
  'GET /admin/alerts': {
    summary: 'What is wrong with the shop, such as a failed backup',
    access: 'manager',
    response: z.object({
      alerts: z.array(
        z.object({ kind: z.enum(['backup_failed', 'clock_doubted', 'sms_ceiling']), message: z.string() }),
      ),
    }),
  },
} satisfies RouteTable;

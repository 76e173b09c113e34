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
    summary: "Withdraw a role; the account stays, as a customer's",
    access: 'manager',
    params: byUuid,
    refuses: ['last_manager'],
  },
} satisfies RouteTable;

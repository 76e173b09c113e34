import { z } from 'zod';
import { byUuid, instant, line, linesInput, moment, numberInUrl, parsedText, text, uuid } from './fields';
import type { RouteTable } from './route';

export const MAX_LIST_NAME_LENGTH = 60;
/** Lists that come from orders don't count, so a full shelf of lists never gets in an order's way. */
export const MAX_OWN_LISTS = 100;
export const LISTS_PAGE_SIZE = 20;

export const listName = text(MAX_LIST_NAME_LENGTH).min(1);

export const savedList = z.object({
  id: uuid,
  name: z.string().describe("Until the user names it: its kit's title or its order's code"),
  lines: z.array(line),
  fromOrderId: uuid.nullable(),
  createdAt: instant,
  lastUsed: moment.describe('When it was last ordered or saved'),
});
export type SavedList = z.output<typeof savedList>;

/** A place in the order of lists, which holds even if the list at that place is deleted. */
const pageMark = parsedText((mark) => {
  const [, usedAt, id] = /^(\d{1,15})_([\da-f-]{36})$/.exec(mark) ?? [];
  return id ? { usedAt: Number(usedAt), id } : null;
});

export const listRoutes = {
  'GET /lists': {
    summary: "The caller's lists, last used first",
    access: 'user',
    query: z.object({
      after: pageMark.optional().describe("The previous page's `next`"),
      limit: numberInUrl(z.int().min(1).max(LISTS_PAGE_SIZE)).optional(),
    }),
    response: z.object({ lists: z.array(savedList), next: z.string().nullable() }),
  },
  'GET /lists/:id': { summary: 'One list', access: 'user', params: byUuid, response: savedList },
  'POST /lists': {
    summary: 'Save lines as a list; the same lines again make no second copy',
    access: 'user',
    body: z.object({ name: listName, lines: linesInput }),
    response: savedList,
    refuses: ['list_exists', 'too_many_lists', 'deletion_pending'],
  },
  'PATCH /lists/:id': {
    summary: 'Rename a list',
    access: 'user',
    params: byUuid,
    body: z.object({ name: listName }),
    response: savedList,
  },
  'DELETE /lists/:id': { summary: 'Delete a list', access: 'user', params: byUuid },
} satisfies RouteTable;

import { z } from 'zod';
import { SECOND } from '../duration';
import { MAX_LINES } from '../orders/lines';
import { byUuid, catalogId, uuid } from './fields';
import type { RouteTable } from './route';

export const PHOTO_LONG_EDGE = 1600;
export const PHOTO_QUALITY = 0.7;
export const MAX_PHOTO_MEGABYTES = 4;
/** How long the app waits for a list to be read before it offers a retry. */
export const SCAN_PATIENCE = 30 * SECOND;
/** A line below this confidence is tagged "Check". */
export const SURE_CONFIDENCE = 0.6;
export const MAX_LIST_CHARACTERS = 150_000;

const scanLine = z.object({
  rawText: z.string(),
  query: z.string().describe('The item alone, without numbering or quantity'),
  qty: z.int(),
  isQtyDoubtful: z.boolean(),
  matchedVariantId: catalogId.nullable(),
  confidence: z.number().min(0).max(1).describe('Under 0.6 if the product, size or quantity is doubtful'),
  isProductDoubtful: z.boolean().optional(),
  sizeDoubt: z
    .enum(['missing', 'notSold', 'unclear'])
    .optional()
    .describe('The size matters, and the line names none, one that is not sold, or one that is hard to tell'),
});
export type ScanLine = z.output<typeof scanLine>;

const listReading = z.object({
  lines: z.array(scanLine),
  setAside: z.array(scanLine).describe('What was taken for a heading or a remark'),
  isCutShort: z.boolean().describe('The end of the list, or of one very long line, was not read'),
});
export type ListReading = z.output<typeof listReading>;

export const SCAN_FAILURES = ['bad_image', 'no_text', 'too_slow', 'busy', 'interrupted'] as const;
export type ScanFailure = (typeof SCAN_FAILURES)[number];

const scan = listReading.extend({
  id: uuid,
  status: z.enum(['recognising', 'review', 'done', 'failed']),
  failure: z.object({ error: z.enum(SCAN_FAILURES), message: z.string() }).nullable(),
});
export type Scan = z.output<typeof scan>;

export const scanRoutes = {
  'POST /lists/read': {
    summary: `Read a pasted list of ${MAX_LINES} lines at most, as the app does on the device; nothing is stored`,
    access: 'user',
    body: z.object({ text: z.string() }),
    response: listReading,
  },
  'POST /scans': {
    summary: `Start reading a photo of a list: JPEG, PNG or WebP, ${MAX_PHOTO_MEGABYTES} MB at most`,
    access: 'user',
    upload: 'photo',
    response: scan,
    refuses: ['bad_image', 'too_many_scans', 'still_reading'],
  },
  'GET /scans/:id': {
    summary: 'A scan, with its lines once read',
    access: 'user',
    params: byUuid,
    response: scan,
  },
  'GET /scans/:id/photo': { summary: 'The photo of one of your own scans', access: 'user', params: byUuid },
  'POST /scans/:id/done': { summary: 'Record that a scan was reviewed', access: 'user', params: byUuid },
} satisfies RouteTable;

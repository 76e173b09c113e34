import type { z } from 'zod';
import type { RefusalCode } from './refusals';

export type Access = 'public' | 'user' | 'staff' | 'manager';

export interface Route {
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The multipart field of a route that takes a file. */
  upload?: string;
  /** Absent where the answer is empty or not JSON. */
  response?: z.ZodType;
  /** Beside the refusals that any route may give. */
  refuses?: readonly RefusalCode[];
  /** It ends the caller's token, so a repeat is known by its `Idempotency-Key` and that token alone. */
  signsOut?: true;
}

export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;

export function splitRoute(key: string): { method: string; path: string } {
  const [method = '', path = ''] = key.split(' ');
  return { method, path };
}

export function fillPath(path: string, params: unknown): string {
  return path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
}

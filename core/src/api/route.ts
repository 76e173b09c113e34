import type { z } from 'zod';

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
}

export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;

/** The body of every 4xx and 5xx answer; `message` is in the caller's language. */
export interface RefusalBody {
  error: string;
  message: string;
  [detail: string]: unknown;
}

export function splitRoute(key: string): { method: string; path: string } {
  const [method = '', path = ''] = key.split(' ');
  return { method, path };
}

export function fillPath(path: string, params: unknown): string {
  return path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
}

import type { RefusalBody, RefusalCode } from '@dental/core/api/refusals';

/** `unconfirmed` is a write that got no answer, and so may have been made. */
type Failure = RefusalBody | { error: 'unreachable' | 'unconfirmed'; message: string };

/** A failed call. `message` is ready to show, and `status` is 0 where no answer came. */
export class ApiError<Body extends { message: string } = Failure> extends Error {
  constructor(
    readonly status: number,
    readonly body: Body,
  ) {
    super(body.message);
  }
}

/**
 * Whether the server looked at the request and said no, as opposed to failing or not answering. Given codes,
 * whether it was with one of those, whose details `body` then holds.
 */
export function isRefusal<Code extends RefusalCode>(
  error: unknown,
  ...codes: Code[]
): error is ApiError<RefusalBody<Code>> {
  if (!(error instanceof ApiError) || error.status < 400 || error.status >= 500) return false;
  // An outdated app's request is never looked at, so this says nothing of an earlier attempt at it.
  if (error.body.error === 'app_outdated') return false;
  return codes.length === 0 || codes.includes(error.body.error);
}

export function isUnconfirmed(error: unknown): boolean {
  return error instanceof ApiError && error.body.error === 'unconfirmed';
}

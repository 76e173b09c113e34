import type { RefusalBody } from '@dental/core/api/route';

/** A failed call. `message` is ready to show, and `status` is 0 where no answer came. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(body.message);
    this.code = body.error;
  }
}

/** Whether the server looked at the request and said no, as opposed to failing or not answering. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

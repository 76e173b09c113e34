/** The database could not be reached or written. Nothing is wrong with the query, so a retry may succeed. */
export class DatabaseUnavailable extends Error {
  constructor(cause: Error & { code?: string }) {
    super(`The database is not available: ${cause.message || cause.code}`, { cause });
  }
}

// Tells a failure of the database from a fault in the server.

/** Drizzle attaches the query to what it throws. A transaction that cannot start throws the driver's own error. */
export const isStoreFailure = (error: unknown): boolean =>
  error instanceof Error &&
  ('query' in error ||
    'severity' in error ||
    'syscall' in error ||
    /connect/i.test(error.message) ||
    error instanceof AggregateError)

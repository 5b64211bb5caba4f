// Tells a failure of the database from a fault in the server.
import { logFailure } from '../log'

/** Drizzle attaches the query to what it throws. A transaction that cannot start throws the driver's own error. */
export const isStoreFailure = (error: unknown): boolean =>
  error instanceof Error &&
  ('query' in error ||
    'severity' in error ||
    'syscall' in error ||
    /connect/i.test(error.message) ||
    error instanceof AggregateError)

/** For work that charts can do without: a failure is logged, and gives undefined. */
export const despiteDatabase = <Result>(subject: string, query: Promise<Result>): Promise<Result | undefined> =>
  query.catch((error: unknown) => void logFailure(`The database failed on ${subject}`, error))

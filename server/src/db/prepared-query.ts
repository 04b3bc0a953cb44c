import type { Executor } from './client.js';

/**
 * Builds a frequent query once per executor. Drizzle takes longer to build a large statement than
 * PostgreSQL takes to run it, and a named statement is also parsed only once per connection.
 */
export function cachePreparedQuery<Query>(
  prepareQuery: (executor: Executor) => Query,
): (executor: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return (executor) => {
    const query = queries.get(executor) ?? prepareQuery(executor);
    queries.set(executor, query);
    return query;
  };
}

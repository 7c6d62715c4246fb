import { prepareDatabase } from './migrations';
import type { SqlConnection } from './sql-connection';

type EnqueueTask = <Result>(
  task: (connection: SqlConnection) => Promise<Result>,
) => Promise<Result>;

/**
 * Serializes tasks on one lazily opened connection. expo-sqlite has no mutex, so an unrelated
 * statement would otherwise join an open transaction. After a failed open, the next task retries.
 */
export function createConnectionQueue(openConnection: () => Promise<SqlConnection>): EnqueueTask {
  let preparedConnection: SqlConnection | undefined;
  let lastTask: Promise<unknown> = Promise.resolve();

  async function openPreparedConnection(): Promise<SqlConnection> {
    const connection = await openConnection();
    try {
      await prepareDatabase(connection);
      return connection;
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
  }

  return (task) => {
    const result = lastTask.then(async () => {
      preparedConnection ??= await openPreparedConnection();
      return task(preparedConnection);
    });
    // The caller receives the rejection through `result`; the queue itself continues.
    lastTask = result.catch(() => undefined);
    return result;
  };
}

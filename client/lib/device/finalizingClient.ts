import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteExecuteSyncResult,
  SQLiteStatement,
} from "expo-sqlite";

/** The part of a statement's result that Drizzle reads. */
type StatementResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  "changes" | "lastInsertRowId" | "getAllSync" | "getFirstSync"
>;

/**
 * Wraps `connection` for Drizzle, which prepares a statement for each query and never finalizes it.
 * expo-sqlite frees none on garbage collection either, so each query would leak native memory.
 */
export function createFinalizingClient(connection: SQLiteDatabase): SQLiteDatabase {
  function executeStatement(
    source: string,
    execute: (statement: SQLiteStatement) => StatementResult,
  ): StatementResult {
    const statement = connection.prepareSync(source);
    try {
      const result = execute(statement);
      const { changes, lastInsertRowId } = result;
      const rows: unknown[] = result.getAllSync();
      return {
        changes,
        lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      statement.finalizeSync();
    }
  }

  // Drizzle calls no other method of its client.
  return {
    prepareSync: (source: string) => ({
      executeSync: (params: SQLiteBindParams) =>
        executeStatement(source, (statement) => statement.executeSync(params)),
      executeForRawResultSync: (params: SQLiteBindParams) =>
        executeStatement(source, (statement) => statement.executeForRawResultSync(params)),
    }),
  } as unknown as SQLiteDatabase;
}

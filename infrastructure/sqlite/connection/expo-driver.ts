import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import type { SqlDriver, SqlValue } from "@/infrastructure/sqlite/connection/driver";
import { KeptStatements } from "@/infrastructure/sqlite/connection/kept-statements";
import { claimDatabase } from "@/infrastructure/sqlite/connection/tab-lock";

// This fails only after the statement has, and in a browser it would hide the cause.
const finalize = async (statement?: SQLiteStatement): Promise<void> =>
  statement?.finalizeAsync().catch(() => undefined);

const execute = async <Row>(
  statement: SQLiteStatement,
  params: readonly SqlValue[],
): Promise<Row[]> => (await statement.executeAsync<Row>([...params])).getAllAsync();

export async function connectExpoDriver(name: string): Promise<SqlDriver> {
  await claimDatabase();
  // On Android, a connection shared with an earlier open can be closed under us.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  const writes = new KeptStatements<SQLiteStatement>();

  return {
    script: (sql) => database.execAsync(sql),
    async run(sql, params) {
      const statement = writes.take(sql) ?? (await database.prepareAsync(sql));
      try {
        await execute(statement, params);
      } catch (error) {
        await finalize(statement);
        throw error;
      }
      await finalize(writes.keep(sql, statement));
    },
    async rows<Row>(sql: string, params: readonly SqlValue[]) {
      const statement = await database.prepareAsync(sql);
      return execute<Row>(statement, params).finally(() => finalize(statement));
    },
    async close() {
      for (const statement of writes.takeAll()) await finalize(statement);
      await database.closeAsync();
    },
  };
}

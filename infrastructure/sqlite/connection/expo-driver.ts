import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import type { SqlDriver, SqlValue } from "@/infrastructure/sqlite/connection/driver";
import { KeptStatements } from "@/infrastructure/sqlite/connection/kept-statements";
import { claimDatabase } from "@/infrastructure/sqlite/connection/tab-lock";

// This fails only after the statement has, and in a browser it would hide the cause.
const finalize = async (statement?: SQLiteStatement): Promise<void> =>
  statement?.finalizeAsync().catch(() => undefined);

export async function connectExpoDriver(name: string): Promise<SqlDriver> {
  await claimDatabase();
  // On Android, a connection shared with an earlier open can be closed under us.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  const kept = new KeptStatements<SQLiteStatement>();

  async function rows<Row>(sql: string, params: readonly SqlValue[]): Promise<Row[]> {
    const statement = kept.take(sql) ?? (await database.prepareAsync(sql));
    try {
      const all = await (await statement.executeAsync<Row>([...params])).getAllAsync();
      await finalize(kept.keep(sql, statement));
      return all;
    } catch (error) {
      await finalize(statement);
      throw error;
    }
  }

  return {
    script: (sql) => database.execAsync(sql),
    async run(sql, params) {
      await rows(sql, params);
    },
    rows,
    async close() {
      for (const statement of kept.takeAll()) await finalize(statement);
      await database.closeAsync();
    },
  };
}

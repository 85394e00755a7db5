import { openDatabaseAsync } from "expo-sqlite";
import type { SqlDriver, SqlValue } from "@/infrastructure/sqlite/connection/driver";
import { claimDatabase } from "@/infrastructure/sqlite/connection/tab-lock";

export async function connectExpoDriver(name: string): Promise<SqlDriver> {
  await claimDatabase();
  // On Android, a connection shared with an earlier open can be closed under us.
  const database = await openDatabaseAsync(name, { useNewConnection: true });

  async function rows<Row>(sql: string, params: readonly SqlValue[]): Promise<Row[]> {
    const statement = await database.prepareAsync(sql);
    try {
      return await (await statement.executeAsync<Row>([...params])).getAllAsync();
    } finally {
      // This fails only after the statement has, and in a browser it would hide the cause.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    script: (sql) => database.execAsync(sql),
    async run(sql, params) {
      await rows(sql, params);
    },
    rows,
    close: () => database.closeAsync(),
  };
}

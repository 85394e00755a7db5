import { openDatabaseAsync } from "expo-sqlite";
import type { SqlDriver, SqlValue } from "@/infrastructure/sqlite/connection/driver";
import { claimDatabase } from "@/infrastructure/sqlite/connection/tab-lock";

export async function connectExpoDriver(name: string): Promise<SqlDriver> {
  await claimDatabase();
  // On Android, a connection shared with an earlier open can be closed under us.
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    script: (sql) => database.execAsync(sql),
    async run(sql, params) {
      await database.runAsync(sql, [...params]);
    },
    rows: <Row>(sql: string, params: readonly SqlValue[]) =>
      database.getAllAsync<Row>(sql, [...params]),
    close: () => database.closeAsync(),
  };
}

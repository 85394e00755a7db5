import Sqlite from "better-sqlite3";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";

export type NodeSqlite = SqlDriver & { connection: Sqlite.Database };

/** Real SQLite behind the app's driver, for tests, scenarios and the benchmark. */
export function connectNodeSqlite(path = ":memory:"): NodeSqlite {
  // better-sqlite3 alone forbids reading past a damaged schema, which a repair needs.
  const connection = new Sqlite(path).unsafeMode();
  // Each call prepares its statement anew, as expo-sqlite does.
  return {
    connection,
    script: async (sql) => void connection.exec(sql),
    run: async (sql, params) => void connection.prepare(sql).run(params),
    rows: async <Row>(sql: string, params: readonly unknown[]) =>
      connection.prepare(sql).all(params) as Row[],
    close: async () => void connection.close(),
  };
}

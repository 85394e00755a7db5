import Sqlite from "better-sqlite3";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { KeptStatements } from "@/infrastructure/sqlite/connection/kept-statements";

export type NodeSqlite = SqlDriver & { connection: Sqlite.Database };

/** Real SQLite behind the app's driver, for tests, scenarios and the benchmark. */
export function connectNodeSqlite(path = ":memory:"): NodeSqlite {
  // better-sqlite3 alone forbids reading past a damaged schema, which a repair needs.
  const connection = new Sqlite(path).unsafeMode();
  // Statements are prepared exactly as often as in the app.
  const writes = new KeptStatements<Sqlite.Statement>();
  return {
    connection,
    script: async (sql) => void connection.exec(sql),
    async run(sql, params) {
      const statement = writes.take(sql) ?? connection.prepare(sql);
      statement.run(params);
      writes.keep(sql, statement);
    },
    rows: async <Row>(sql: string, params: readonly unknown[]) =>
      connection.prepare(sql).all(params) as Row[],
    close: async () => void connection.close(),
  };
}

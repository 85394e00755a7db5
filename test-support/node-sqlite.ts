import Sqlite from "better-sqlite3";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { KeptStatements } from "@/infrastructure/sqlite/connection/kept-statements";

export type NodeSqlite = SqlDriver & { connection: Sqlite.Database };

/** Real SQLite behind the app's driver, for tests, scenarios and the benchmark. */
export function connectNodeSqlite(path = ":memory:"): NodeSqlite {
  // better-sqlite3 alone forbids reading past a damaged schema, which a repair needs.
  const connection = new Sqlite(path).unsafeMode();
  // Statements are prepared exactly as often as in the app.
  const kept = new KeptStatements<Sqlite.Statement>();
  function using<Result>(sql: string, work: (statement: Sqlite.Statement) => Result): Result {
    const statement = kept.take(sql) ?? connection.prepare(sql);
    const result = work(statement);
    kept.keep(sql, statement);
    return result;
  }
  return {
    connection,
    script: async (sql) => void connection.exec(sql),
    run: async (sql, params) => void using(sql, (statement) => statement.run(params)),
    rows: async <Row>(sql: string, params: readonly unknown[]) =>
      using(sql, (statement) => statement.all(params) as Row[]),
    close: async () => void connection.close(),
  };
}

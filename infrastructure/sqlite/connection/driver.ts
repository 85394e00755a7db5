export type SqlValue = string | number | null;

/** One open SQLite connection: expo-sqlite in the app, better-sqlite3 under Node. */
export type SqlDriver = {
  /** Several statements, without parameters. */
  script(sql: string): Promise<void>;
  run(sql: string, params: readonly SqlValue[]): Promise<void>;
  rows<Row>(sql: string, params: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
};

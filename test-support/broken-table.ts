/** A script after which SQLite cannot read the table, since its first page is said to be an index's. */
export const breaking = (table: string) => `PRAGMA writable_schema = ON;
  UPDATE sqlite_master SET rootpage = (SELECT rootpage FROM sqlite_master WHERE name = 'runByStart')
  WHERE name = '${table}';
  PRAGMA writable_schema = RESET;`;

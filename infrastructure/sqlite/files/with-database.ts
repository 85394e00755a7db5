import type { Pace } from "@/domain/backup/effort";
import { createDatabase, type Database } from "@/infrastructure/sqlite/connection/database";
import type { DatabaseFolder } from "@/infrastructure/sqlite/files/database-folder";
import { connectDatabase } from "@/infrastructure/sqlite/migrations/migrate";

/** Connects to a file as it is, for the time of `work`. */
export async function withDatabase<T>(
  folder: DatabaseFolder,
  name: string,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const database = createDatabase(await folder.connect(name));
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** The same, once the ordinary migrations have brought the file to today's format. */
export async function withUpgraded<T>(
  folder: DatabaseFolder,
  name: string,
  pace: Pace,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const sql = await folder.connect(name);
  try {
    return await work(await connectDatabase(sql, ({ share }) => pace(share)));
  } finally {
    await sql.close();
  }
}

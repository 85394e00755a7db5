import { causeOf } from "@/core/errors";
import { createQueue } from "@/core/queue";
import { UnusableDatabase } from "@/domain/ports/storage-errors";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";

/** The one connection. Work is queued, so no transaction can interleave with anything else. */
export type Database = {
  read<T>(work: (sql: SqlDriver) => Promise<T>): Promise<T>;
  write<T>(work: (sql: SqlDriver) => Promise<T>): Promise<T>;
  /** For statements that cannot run inside a transaction. */
  maintain(script: string): Promise<void>;
  close(): Promise<void>;
};

/** One side of the database: the real records (0) or the demo ones (1). */
export type WorkspaceTables = { database: Database; isDemo: 0 | 1 };

/** A value kept in memory, which can catch up with a write made behind it. */
export type Rereadable = { reread(): Promise<void> };

// SQLite does not check the text in a row, so damage there shows as JSON that does not parse.
export const isDamage = (error: unknown): boolean =>
  (error instanceof UnusableDatabase && error.reason === "damaged") ||
  error instanceof SyntaxError ||
  /not a database|malformed|corrupt|no such table/i.test(causeOf(error));

function rethrowNamingDamage(error: unknown): never {
  const isNamed = error instanceof UnusableDatabase;
  throw !isNamed && isDamage(error) ? new UnusableDatabase("damaged", causeOf(error)) : error;
}

/** A deferred one takes no lock on a file that it only reads. */
export async function inTransaction<T>(
  sql: SqlDriver,
  work: (sql: SqlDriver) => Promise<T>,
  kind: "IMMEDIATE" | "DEFERRED" = "IMMEDIATE",
): Promise<T> {
  await sql.script(`BEGIN ${kind}`);
  try {
    const result = await work(sql);
    await sql.script("COMMIT");
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and refuses to do it again.
    await sql.script("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

export function createDatabase(sql: SqlDriver): Database {
  const queue = createQueue();
  return {
    read: (work) => queue(() => work(sql)).catch(rethrowNamingDamage),
    write: (work) => queue(() => inTransaction(sql, work)).catch(rethrowNamingDamage),
    maintain: (script) => queue(() => sql.script(script)).catch(rethrowNamingDamage),
    close: () => queue(() => sql.close()),
  };
}

/** A hold on the database that takes no new write once it has been given back. */
export function borrow(database: Database): { database: Database; giveBack(): void } {
  let held = true;
  const write: Database["write"] = (work) =>
    held ? database.write(work) : Promise.reject(new Error("These records have been closed."));
  return {
    database: { ...database, write },
    giveBack() {
      held = false;
    },
  };
}

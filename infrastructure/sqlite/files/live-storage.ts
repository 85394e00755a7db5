import { createQueue } from "@/core/queue";
import { createSignal, type Signal } from "@/core/signal";
import {
  createDatabase,
  type Database,
  isDamage,
} from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import type { DatabaseFolder } from "@/infrastructure/sqlite/files/database-folder";
import { loadSlots, type Slots } from "@/infrastructure/sqlite/files/slots";
import { emptyLog } from "@/infrastructure/sqlite/housekeeping/room";
import { connectDatabase, type OnUpgrade } from "@/infrastructure/sqlite/migrations/migrate";

type Succession = {
  /** Runs last of all on the former file, so that no write falls between the two. */
  fill?(former: SqlDriver): Promise<void>;
  /** Which file is kept as damaged from now on. */
  keep: "former" | "same" | "none";
};

/** The database that the app runs on, whose file can be replaced beneath it. */
export type LiveStorage = {
  folder: DatabaseFolder;
  slots: Slots;
  database: Database;
  /** Whether a read or a write has met damage in this file. */
  damaged: Signal<boolean>;
  /** Brings the file to today's format. Until then, it can only be salvaged or replaced. */
  upgrade(onUpgrade?: OnUpgrade): Promise<void>;
  /** For work on a second connection to the live file. */
  noteDamage<T>(work: Promise<T>): Promise<T>;
  /** Lends the empty spare file to one task at a time. Unless it has become live, it is removed. */
  withSpare<T>(work: (spare: string) => Promise<T>): Promise<T>;
  /** Makes the spare live. A failure or a kill leaves the former file live and whole. */
  replaceWith(spare: string, succession: Succession): Promise<void>;
};

/** Ids go on counting, so that no later export repeats one from an earlier export. */
async function carryCounters(former: SqlDriver, next: Database): Promise<void> {
  // The former file may be too damaged to tell.
  const counters = await former.rows("SELECT name, seq FROM sqlite_sequence", []).catch(() => []);
  await next.write(async (sql) => {
    await sql.run(
      "INSERT INTO sqlite_sequence SELECT value ->> 'name', value ->> 'seq' FROM json_each(?)",
      [JSON.stringify(counters)],
    );
    await sql.script(`DELETE FROM sqlite_sequence WHERE rowid NOT IN (
      SELECT rowid FROM (SELECT rowid, max(seq) FROM sqlite_sequence GROUP BY name))`);
  });
}

export async function loadLiveStorage(folder: DatabaseFolder): Promise<LiveStorage> {
  const slots = await loadSlots(folder);
  // What stays behind takes room until the next sweep, and does no other harm.
  const tidy = (): Promise<void> => slots.sweep().catch(() => undefined);
  await tidy();
  const connection = { ...(await folder.connect(slots.roles().live)) };
  const plain = createDatabase(connection);
  const damaged = createSignal(false);
  const inTurn = createQueue();

  const noteDamage: LiveStorage["noteDamage"] = (work) =>
    work.catch((error: unknown) => {
      if (isDamage(error)) damaged.set(true);
      throw error;
    });

  async function succeed(spare: string, { fill, keep }: Succession): Promise<void> {
    const former = { ...connection };
    await fill?.(former);
    const next = await folder.connect(spare);
    try {
      const database = await connectDatabase(next);
      await carryCounters(former, database);
      await emptyLog(database);
      const kept = { former: slots.roles().live, same: slots.roles().damaged, none: null };
      await slots.assign({ live: spare, damaged: kept[keep] });
    } catch (error) {
      await next.close();
      throw error;
    }
    Object.assign(connection, next);
    damaged.set(false);
    await former.close().catch(() => undefined);
  }

  return {
    folder,
    slots,
    database: {
      ...plain,
      read: (work) => noteDamage(plain.read(work)),
      write: (work) => noteDamage(plain.write(work)),
      maintain: (script) => noteDamage(plain.maintain(script)),
    },
    damaged,
    async upgrade(onUpgrade) {
      await emptyLog(await noteDamage(connectDatabase(connection, onUpgrade)));
    },
    noteDamage,
    withSpare: (work) => inTurn(async () => work(await slots.claimSpare()).finally(tidy)),
    replaceWith: (spare, succession) => plain.read(() => succeed(spare, succession)),
  };
}

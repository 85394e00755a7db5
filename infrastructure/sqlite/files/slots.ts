import { UnusableDatabase } from "@/domain/ports/storage-errors";
import type { DatabaseFolder } from "@/infrastructure/sqlite/files/database-folder";
import { withDatabase } from "@/infrastructure/sqlite/files/with-database";

export const FIRST_SLOT = "coating.db";
const SLOTS = [FIRST_SLOT, "coating-2.db", "coating-3.db"];
/** A browser cannot rename a file, so one small transaction here is what replaces the database. */
const POINTER = "coating-slots.db";
/** The app's own copy of a backup, while it is unpacked into the spare. */
export const INCOMING = "coating-incoming.db";

type Roles = { live: string; damaged: string | null };

/** Three files take turns as the live database, a damaged one that is kept, and a spare to work in. */
export type Slots = {
  roles(): Roles;
  /** Empties the spare, and gives its name. */
  claimSpare(): Promise<string>;
  /** All or nothing, also across a kill. */
  assign(roles: Roles): Promise<void>;
  /** Removes the files that have no role. */
  sweep(): Promise<void>;
};

async function readRoles(folder: DatabaseFolder): Promise<Roles | null> {
  if ((await folder.bytesOf(POINTER)) === 0) return null;
  try {
    const [roles] = await withDatabase(folder, POINTER, ({ read }) =>
      read((sql) => sql.rows<Roles>("SELECT live, damaged FROM roles", [])),
    );
    return roles && SLOTS.includes(roles.live) ? roles : null;
  } catch (error) {
    if (!(error instanceof UnusableDatabase)) throw error;
    await folder.remove(POINTER);
    return null;
  }
}

const writeRoles = (folder: DatabaseFolder, { live, damaged }: Roles): Promise<void> =>
  withDatabase(folder, POINTER, ({ write }) =>
    write(async (sql) => {
      await sql.script("CREATE TABLE IF NOT EXISTS roles (live, damaged); DELETE FROM roles;");
      await sql.run("INSERT INTO roles VALUES (?, ?)", [live, damaged]);
    }),
  );

/** Without a pointer there is one file, unless the pointer was lost. Then none is given up. */
async function guessRoles(folder: DatabaseFolder): Promise<Roles> {
  const sizes = await Promise.all(
    SLOTS.map(async (name) => ({ name, bytes: await folder.bytesOf(name) })),
  );
  const [largest, next] = sizes.filter(({ bytes }) => bytes > 0).sort((a, b) => b.bytes - a.bytes);
  return { live: largest?.name ?? FIRST_SLOT, damaged: next?.name ?? null };
}

export async function loadSlots(folder: DatabaseFolder): Promise<Slots> {
  let stored = await readRoles(folder);
  let roles = stored ?? (await guessRoles(folder));
  const spares = (): string[] => SLOTS.filter((name) => !Object.values(roles).includes(name));

  async function assign(next: Roles): Promise<void> {
    await writeRoles(folder, next).catch(async (error: unknown) => {
      // A commit can fail after it has taken effect, and the disk is what the next launch believes.
      if (JSON.stringify(await readRoles(folder)) !== JSON.stringify(next)) throw error;
    });
    roles = next;
    stored = next;
  }

  async function sweep(): Promise<void> {
    if (stored) for (const name of [...spares(), INCOMING]) await folder.remove(name);
  }

  return {
    roles: () => roles,
    async claimSpare() {
      if (!stored) await assign(roles);
      await sweep();
      return spares()[0] as string;
    },
    assign,
    sweep,
  };
}

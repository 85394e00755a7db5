import type { NamedRef } from "@/domain/catalogue/entries";
import { nameKey } from "@/domain/input/text-rule";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";

const LISTED = "SELECT id, name FROM powder WHERE isDemo = ?";
const RECORDED = `SELECT DISTINCT powderId AS id, powderName AS name FROM run
  WHERE isDemo = ? AND powderId NOT NULL`;

/** A powder that was deleted and added again is one powder: its runs and jobs go to the one of that name. */
export async function reunitePowders(sql: SqlDriver, isDemo: number): Promise<void> {
  const listed = await sql.rows<NamedRef>(LISTED, [isDemo]);
  const heirs = new Map(listed.map(({ id, name }) => [nameKey(name), id]));
  const settled = new Set(listed.map(({ id }) => id));
  for (const { id, name } of await sql.rows<NamedRef>(RECORDED, [isDemo])) {
    const heir = heirs.get(nameKey(name));
    if (settled.has(id) || heir === id) continue;
    if (heir === undefined) {
      heirs.set(nameKey(name), id);
      continue;
    }
    const own = "WHERE isDemo = ? AND powderId = ?";
    await sql.run(`UPDATE run SET powderId = ? ${own}`, [heir, isDemo, id]);
    await sql.run(`UPDATE job SET powderId = ? ${own}`, [heir, isDemo, id]);
  }
}

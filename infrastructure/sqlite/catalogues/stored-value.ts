import { createQueue } from "@/core/queue";
import { createSignal } from "@/core/signal";
import type { Stored } from "@/domain/ports/catalogue";
import type { Rereadable, WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { upsert } from "@/infrastructure/sqlite/connection/upsert";

export const RELEASED_SETTING = "releasedGuns";

export const writeStored = (
  sql: SqlDriver,
  isDemo: number,
  name: string,
  value: object,
): Promise<void> => upsert(sql, "setting", [{ isDemo, name, value: JSON.stringify(value) }]);

export async function loadStored<Value extends object>(
  { database, isDemo }: WorkspaceTables,
  name: string,
  fresh: Value,
): Promise<Stored<Value> & Rereadable> {
  async function read(): Promise<Value> {
    const [row] = await database.read((sql) =>
      sql.rows<{ value: string }>("SELECT value FROM setting WHERE isDemo = ? AND name = ?", [
        isDemo,
        name,
      ]),
    );
    return { ...fresh, ...JSON.parse(row?.value ?? "{}") };
  }
  const current = createSignal(await read());
  const inTurn = createQueue();
  return {
    get: current.get,
    watch: current.watch,
    reread: () => inTurn(async () => current.set(await read())),
    update: (change) =>
      inTurn(async () => {
        const next = { ...current.get(), ...change };
        await database.write((sql) => writeStored(sql, isDemo, name, next));
        current.set(next);
      }),
  };
}

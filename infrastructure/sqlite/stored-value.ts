import { createQueue } from "@/core/queue";
import { createSignal } from "@/core/signal";
import type { Stored } from "@/domain/ports/catalogue";
import type { Realm } from "@/infrastructure/sqlite/database";
import type { SqlDriver } from "@/infrastructure/sqlite/driver";
import { upsert } from "@/infrastructure/sqlite/upsert";

export const writeStored = (
  sql: SqlDriver,
  isDemo: number,
  name: string,
  value: object,
): Promise<void> => upsert(sql, "setting", [{ isDemo, name, value: JSON.stringify(value) }]);

export async function loadStored<Value extends object>(
  { database, isDemo }: Realm,
  name: string,
  fresh: Value,
): Promise<Stored<Value>> {
  const [row] = await database.read((sql) =>
    sql.rows<{ value: string }>("SELECT value FROM setting WHERE isDemo = ? AND name = ?", [
      isDemo,
      name,
    ]),
  );
  const current = createSignal<Value>({ ...fresh, ...JSON.parse(row?.value ?? "{}") });
  const inTurn = createQueue();
  return {
    get: current.get,
    watch: current.watch,
    update: (change) =>
      inTurn(async () => {
        const next = { ...current.get(), ...change };
        await database.write((sql) => writeStored(sql, isDemo, name, next));
        current.set(next);
      }),
  };
}

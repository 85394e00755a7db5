import { createQueue } from "@/core/queue";
import { NO_PRICES } from "@/domain/costs/prices";
import type { PriceList } from "@/domain/ports/catalogue";
import { loadStored, writeStored } from "@/infrastructure/sqlite/catalogues/stored-value";
import type { Rereadable, WorkspaceTables } from "@/infrastructure/sqlite/connection/database";

export const PRICES_SETTING = "prices";

export async function loadPriceList(
  tables: WorkspaceTables,
  powders: Rereadable,
): Promise<PriceList> {
  const { database, isDemo } = tables;
  const { get, watch, reread } = await loadStored(tables, PRICES_SETTING, NO_PRICES);
  const inTurn = createQueue();
  return {
    get,
    watch,
    update: (change, powderPrices = {}) =>
      inTurn(async () => {
        await database.write(async (sql) => {
          await writeStored(sql, isDemo, PRICES_SETTING, { ...get(), ...change });
          for (const [id, price] of Object.entries(powderPrices)) {
            const reprice = "UPDATE powder SET pricePerKg = ? WHERE isDemo = ? AND id = ?";
            await sql.run(reprice, [price, isDemo, id]);
          }
        });
        await Promise.all([reread(), powders.reread()]);
      }),
  };
}

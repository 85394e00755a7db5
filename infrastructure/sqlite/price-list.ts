import { createQueue } from "@/core/queue";
import { NO_PRICES } from "@/domain/costs/prices";
import type { PriceList } from "@/domain/ports/catalogue";
import type { Realm, Rereadable } from "@/infrastructure/sqlite/database";
import { loadStored, writeStored } from "@/infrastructure/sqlite/stored-value";

export const PRICES_SETTING = "prices";

export async function loadPriceList(realm: Realm, powders: Rereadable): Promise<PriceList> {
  const { database, isDemo } = realm;
  const { get, watch, reread } = await loadStored(realm, PRICES_SETTING, NO_PRICES);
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

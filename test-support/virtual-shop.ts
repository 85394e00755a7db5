import { createServices, type Services } from "@/composition/services";
import type { Workspace } from "@/composition/workspace";
import { createVirtualClock, type VirtualClock } from "@/core/virtual-clock";
import type { OutgoingFiles } from "@/domain/ports/device-features";
import {
  type BoothOptions,
  createSimulatedBooth,
  type SimulatedBooth,
} from "@/infrastructure/simulator/booth";
import type { SimulatedGunOptions } from "@/infrastructure/simulator/simulated-gun";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { connectNodeSqlite, type NodeSqlite } from "@/test-support/node-sqlite";

type ShopOptions = Partial<Omit<BoothOptions, "clock">> & {
  /** Paired and connected at the start. A string is both serial and name. */
  guns?: readonly (string | SimulatedGunOptions)[];
  /** False leaves every reading to `booth.gun(serial).report`. */
  autoReport?: boolean;
  startsAt?: number;
  sql?: NodeSqlite;
  files?: OutgoingFiles;
};

/** The app's own services on simulated guns, real SQLite and a virtual clock. */
export type VirtualShop = {
  clock: VirtualClock;
  booth: SimulatedBooth;
  sql: NodeSqlite;
  readonly services: Services;
  readonly workspace: Workspace;
  /** Kills the app without warning and opens it again on the same database. */
  restart(): Promise<void>;
};

export const NO_FILES: OutgoingFiles = {
  create() {
    throw new Error("This shop was opened without files");
  },
  removeAll() {},
};

/** A dead process finishes none of its statements. */
function mortal(sql: SqlDriver, isAlive: () => boolean): SqlDriver {
  const never = new Promise<never>(() => {});
  return {
    script: (text) => (isAlive() ? sql.script(text) : never),
    run: (text, params) => (isAlive() ? sql.run(text, params) : never),
    rows: (text, params) => (isAlive() ? sql.rows(text, params) : never),
    close: () => sql.close(),
  };
}

export async function createVirtualShop(options: ShopOptions = {}): Promise<VirtualShop> {
  const { sql = connectNodeSqlite(), files = NO_FILES, autoReport } = options;
  const clock = createVirtualClock(options.startsAt ?? Date.UTC(2027, 0, 11, 8));
  const booth = createSimulatedBooth({ seed: 1, connectMs: 0, echoMs: 0, ...options, clock });
  let life = 0;

  function launch(): Promise<Services> {
    const own = life;
    return createServices({
      clock,
      sql: mortal(sql, () => life === own),
      radio: booth.radio,
      files,
    });
  }

  let services = await launch();
  for (const entry of options.guns ?? []) {
    const gun = booth.addGun({
      autoReport,
      ...(typeof entry === "string" ? { serial: entry } : entry),
    });
    const { serial: id, name, bleId } = gun;
    const pairedGun = { id, name, bleId, firmware: "", favourite: false, lastSeenAt: null };
    await services.workspace.get().pairedGuns.save(pairedGun);
  }
  await clock.play((options.connectMs ?? 0) * (options.guns?.length ?? 0));

  return {
    clock,
    booth,
    sql,
    get services() {
      return services;
    },
    get workspace() {
      return services.workspace.get();
    },
    async restart() {
      life += 1;
      services.workspace.get().close();
      await clock.play(0);
      if (sql.connection.inTransaction) await sql.script("ROLLBACK");
      services = await launch();
      await clock.play(0);
    },
  };
}

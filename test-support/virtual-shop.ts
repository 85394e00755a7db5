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
import type { NodeSqlite } from "@/test-support/node-sqlite";
import { createTestDevice, type TestDevice } from "@/test-support/test-device";

type ShopOptions = Partial<Omit<BoothOptions, "clock">> & {
  /** Paired and connected at the start. A string is both serial and name. */
  guns?: readonly (string | SimulatedGunOptions)[];
  /** False leaves every reading to `booth.gun(serial).report`. */
  autoReport?: boolean;
  startsAt?: number;
  sql?: NodeSqlite;
  device?: TestDevice;
  files?: OutgoingFiles;
};

/** The app's own services on simulated guns, real SQLite and a virtual clock. */
export type VirtualShop = {
  clock: VirtualClock;
  booth: SimulatedBooth;
  readonly device: TestDevice;
  readonly sql: NodeSqlite;
  readonly services: Services;
  readonly workspace: Workspace;
  /** Kills the app without warning and opens it again, on the same device or another. */
  restart(on?: TestDevice): Promise<void>;
  /** Backs up, and restores into a fresh install, which takes over the guns. */
  moveToNewDevice(): Promise<void>;
};

export const NO_FILES: OutgoingFiles = {
  create() {
    throw new Error("This shop was opened without files");
  },
  bytes: () => 0,
  expireLeftovers() {},
  removeAll() {},
};

export async function createVirtualShop(options: ShopOptions = {}): Promise<VirtualShop> {
  const { files = NO_FILES, autoReport } = options;
  const clock = createVirtualClock(options.startsAt ?? Date.UTC(2027, 0, 11, 8));
  const booth = createSimulatedBooth({ seed: 1, connectMs: 0, echoMs: 0, ...options, clock });
  let device = options.device ?? createTestDevice(options.sql);

  const launch = async (): Promise<Services> =>
    createServices({ clock, storage: await device.load(), radio: booth.radio, files });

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

  const shop: VirtualShop = {
    clock,
    booth,
    get device() {
      return device;
    },
    get sql() {
      return device.sql;
    },
    get services() {
      return services;
    },
    get workspace() {
      return services.workspace.get();
    },
    async restart(on = device) {
      device.kill();
      device = on;
      services.workspace.get().close();
      await clock.play(0);
      services = await launch();
      await clock.play(0);
    },
    async moveToNewDevice() {
      await services.backups.backUp("full");
      const next = createTestDevice();
      next.folder.toPick = device.folder.shared.at(-1) ?? null;
      await shop.restart(next);
      await services.backups.restore({ confirm: async () => true });
      await clock.play(0);
    },
  };
  return shop;
}

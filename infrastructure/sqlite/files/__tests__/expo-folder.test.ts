import * as fs from "node:fs";
import { basename, dirname } from "node:path";
import { afterEach, expect, it, vi } from "vitest";
import { createServices } from "@/composition/services";
import { createVirtualClock } from "@/core/virtual-clock";
import { outgoingFiles } from "@/infrastructure/device/outgoing-files";
import { createSimulatedBooth } from "@/infrastructure/simulator/booth";
import { connectNodeSqlite } from "@/test-support/node-sqlite";
import { expoFolder } from "../expo-folder";
import { loadLiveStorage } from "../live-storage";

const phone = await vi.hoisted(async () => {
  const root = (await import("@/test-support/node-folder")).scratchDirectory();
  return { root, picked: null, shared: [], handles: 0 };
});

// expo-file-system's rules, on real files: URIs only, no overwriting unasked, and no folder made unasked.
vi.mock("expo-file-system", () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
      if (!/^(file|content):\/\//.test(this.uri)) throw new Error("URI is not absolute");
    }
    get path() {
      return this.uri.replace(/^\w+:\/\//, "");
    }
    get exists() {
      return fs.existsSync(this.path);
    }
    get size() {
      const stat = fs.statSync(this.path);
      return stat.isFile() ? stat.size : this.list().reduce((sum, { size }) => sum + size, 0);
    }
    get name() {
      return basename(this.path);
    }
    list = () => fs.readdirSync(this.path).map((name) => new Entry(this, name));
    create = ({ intermediates }) => fs.mkdirSync(this.path, { recursive: intermediates });
    delete = () => fs.rmSync(this.path, { recursive: true });
    async copy(to, { overwrite } = {}) {
      fs.copyFileSync(this.path, to.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
    }
    async move(to, options) {
      await this.copy(to, options);
      this.delete();
    }
    open() {
      const bytes = fs.readFileSync(this.path);
      phone.handles += 1;
      return {
        offset: 0,
        readBytes(length) {
          return new Uint8Array(bytes.subarray(this.offset, this.offset + length));
        },
        close: () => (phone.handles -= 1),
      };
    }
    static pickFileAsync = async () => ({ result: phone.picked && new Entry(phone.picked) });
  }
  fs.mkdirSync(`${phone.root}/cache`);
  const Paths = { cache: new Entry(`file://${phone.root}/cache`) };
  return { File: Entry, Directory: Entry, Paths, FileMode: {} };
});
vi.mock("expo-sharing", () => ({ shareAsync: async (uri) => phone.shared.push(uri) }));
vi.mock("expo-sqlite", () => ({ defaultDatabaseDirectory: `${phone.root}/SQLite` }));
vi.mock("@/infrastructure/sqlite/connection/expo-driver", () => ({
  async connectExpoDriver(name) {
    const path = `${phone.root}/SQLite/${name}`;
    fs.mkdirSync(dirname(path), { recursive: true });
    return connectNodeSqlite(path);
  },
}));

afterEach(() => vi.useRealTimers());

async function launch() {
  const clock = createVirtualClock(Date.UTC(2027, 0, 11));
  const { radio } = createSimulatedBooth({ clock, seed: 1 });
  const storage = await loadLiveStorage(expoFolder);
  return createServices({ clock, storage, radio, files: outgoingFiles });
}

it.each([
  ["Android lends the user's own file", "content", true],
  ["iOS hands over a copy", "file", false],
])("backs up and restores on a phone, where %s", async (_, scheme, originalStays) => {
  const services = await launch();
  await services.workspace.get().prices.update({ powderPerKg: 9 });
  await services.backups.backUp("full");
  expect(phone.shared.at(-1)).toMatch(/cache\/exports\/.*\/coating-backup-.*\.db$/);

  const saved = `${phone.root}/saved.db`;
  fs.copyFileSync(new URL(phone.shared.at(-1)), saved);
  await services.deleteAllData();
  phone.picked = `${scheme}://${saved}`;
  await services.backups.restore({ confirm: async () => true });
  expect(services.workspace.get().prices.get().powderPerKg).toBe(9);

  await services.close();
  expect(fs.existsSync(saved)).toBe(originalStays);
  expect(fs.readdirSync(`${phone.root}/cache/exports`)).toEqual([]);
  expect(fs.readdirSync(`${phone.root}/SQLite`)).toHaveLength(2);
  expect(phone.handles).toBe(0);
});

it("deletes with all data the copy that a killed restore left", async () => {
  fs.writeFileSync(`${phone.root}/saved.db`, "a shop's history");
  phone.picked = `content://${phone.root}/saved.db`;
  (await (await expoFolder.pick()).read()).close();
  const services = await launch();
  await services.deleteAllData();
  await services.close();
  expect(fs.readdirSync(`${phone.root}/cache`)).toEqual([]);
});

async function backedUp() {
  vi.useFakeTimers({ toFake: ["setTimeout", "Date"], shouldAdvanceTime: true });
  const services = await launch();
  await services.backups.backUp("full");
  const shared = new URL(phone.shared.at(-1));
  function isKeptAfter(minutes) {
    vi.advanceTimersByTime(minutes * 60_000);
    return fs.existsSync(shared);
  }
  return { services, shared, isKeptAfter };
}

it("counts a shared backup as used, and removes it after an hour", async () => {
  const { services, shared, isKeptAfter } = await backedUp();
  expect((await services.space.read()).sharedBytes).toBe(fs.statSync(shared).size);
  expect([isKeptAfter(55), isKeptAfter(6)]).toEqual([true, false]);
  expect((await services.space.read()).sharedBytes).toBe(0);
  await services.close();
});

it("gives a shared backup the rest of its hour after a new launch", async () => {
  const { services, isKeptAfter } = await backedUp();
  await services.close();
  const sharedAt = Date.now();
  vi.clearAllTimers();
  vi.setSystemTime(sharedAt + 40 * 60_000);
  await (await launch()).close();
  expect([isKeptAfter(15), isKeptAfter(6)]).toEqual([true, false]);
});

it("deletes a shared backup with all data", async () => {
  const { services, isKeptAfter } = await backedUp();
  await services.deleteAllData();
  await services.close();
  expect(isKeptAfter(0)).toBe(false);
});

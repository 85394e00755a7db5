import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { type LiveStorage, loadLiveStorage } from "@/infrastructure/sqlite/files/live-storage";
import { FIRST_SLOT } from "@/infrastructure/sqlite/files/slots";
import { createNodeFolder, type NodeFolder } from "@/test-support/node-folder";
import { connectNodeSqlite, type NodeSqlite } from "@/test-support/node-sqlite";

/** A device's storage, which outlives the app's launches. */
export type TestDevice = {
  folder: NodeFolder;
  /** The connection that the app runs on now. */
  readonly sql: NodeSqlite;
  /** Comes before each step that touches the disk. It may throw, or call `kill`. */
  beforeStep(step: string): void;
  load(): Promise<LiveStorage>;
  /** The launch that is under way finishes none of its steps. */
  kill(): void;
};

const NEVER = new Promise<never>(() => {});

/** `first` is the connection to the device's first database file, which may be in memory. */
export function createTestDevice(first: NodeSqlite = connectNodeSqlite()): TestDevice {
  const { memory, name: path } = first.connection;
  const folder = createNodeFolder(undefined, memory ? {} : { [FIRST_SLOT]: path });
  let connections: NodeSqlite[] = [];
  let life = 0;

  const isFirst = (name: string): boolean => name === FIRST_SLOT && first.connection.open;
  const pragma = (name: string): number => Number(first.connection.pragma(name, { simple: true }));

  function load(): Promise<LiveStorage> {
    const own = life;
    function step<T>(name: string, take: () => Promise<T>): Promise<T> {
      try {
        if (life === own) device.beforeStep(name);
      } catch (error) {
        return Promise.reject(error);
      }
      return life === own ? take() : NEVER;
    }
    async function connect(name: string): Promise<SqlDriver> {
      const sql =
        isFirst(name) && !connections.includes(first) ? first : await folder.connect(name);
      connections.push(sql);
      return {
        script: (text) => step(text, () => sql.script(text)),
        run: (text, params) => step(text, () => sql.run(text, params)),
        rows: (text, params) => step(text, () => sql.rows(text, params)),
        close: () => (life === own ? sql.close() : NEVER),
      };
    }
    return loadLiveStorage({
      ...folder,
      connect: (name) => step(`connect ${name}`, () => connect(name)),
      remove: (name) => step(`remove ${name}`, () => folder.remove(name)),
      bytesOf: async (name) =>
        memory && isFirst(name) ? pragma("page_count") * pragma("page_size") : folder.bytesOf(name),
    });
  }

  const device: TestDevice = {
    folder,
    get sql() {
      return connections.find(({ connection }) => connection.open) ?? first;
    },
    beforeStep() {},
    load,
    kill() {
      life += 1;
      const live = device.sql;
      for (const { connection } of connections) {
        if (connection !== first.connection || live !== first) connection.close();
        else if (connection.open && connection.inTransaction) connection.exec("ROLLBACK");
      }
      connections = [];
    },
  };
  return device;
}

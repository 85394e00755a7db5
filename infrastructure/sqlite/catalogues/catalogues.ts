import { createQueue } from "@/core/queue";
import { createSignal } from "@/core/signal";
import type { BoothSetup, GunGroup, Powder, Recipe } from "@/domain/catalogue/entries";
import { NONE_DELETED, withLastingIds } from "@/domain/catalogue/lasting-ids";
import { byName } from "@/domain/catalogue/name-order";
import type { PairedGun } from "@/domain/guns/paired-gun";
import type { Catalogue, Catalogues } from "@/domain/ports/catalogue";
import { loadStored } from "@/infrastructure/sqlite/catalogues/stored-value";
import type { Rereadable, WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import { type SqlRow, upsert } from "@/infrastructure/sqlite/connection/upsert";
import {
  type Columns,
  fields,
  flag,
  json,
  optional,
  plain,
} from "@/infrastructure/sqlite/runs/columns";

const newId = (): string => Math.random().toString(36).slice(2);

async function loadCatalogue<Entry extends { id: string; name: string }>(
  { database, isDemo }: WorkspaceTables,
  table: string,
  ownColumns: Columns<Omit<Entry, "id" | "name">>,
): Promise<Catalogue<Entry> & Rereadable> {
  const columns = fields<Entry>({ id: plain(), name: plain(), ...ownColumns } as Columns<Entry>);

  async function read(): Promise<readonly Entry[]> {
    const rows = await database.read((sql) =>
      sql.rows<SqlRow>(`SELECT * FROM ${table} WHERE isDemo = ?`, [isDemo]),
    );
    return rows.map(columns.get).sort(byName);
  }
  const entries = createSignal(await read());
  const inTurn = createQueue();
  const find = (id: string): Entry | undefined => entries.get().find((entry) => entry.id === id);
  const allBut = (id: string): Entry[] => entries.get().filter((entry) => entry.id !== id);

  async function store(entry: Entry): Promise<Entry> {
    await database.write((sql) => upsert(sql, table, [columns.put({ isDemo }, entry)]));
    entries.set([...allBut(entry.id), entry].sort(byName));
    return entry;
  }

  return {
    get: entries.get,
    watch: entries.watch,
    find,
    reread: () => inTurn(async () => entries.set(await read())),
    save: (entry) => inTurn(() => store({ ...entry, id: entry.id ?? newId() } as Entry)),
    update: (id, change) =>
      inTurn(async () => {
        const entry = find(id);
        if (entry) await store({ ...entry, ...change });
      }),
    remove: (id) =>
      inTurn(async () => {
        await database.write((sql) =>
          sql.run(`DELETE FROM ${table} WHERE isDemo = ? AND id = ?`, [isDemo, id]),
        );
        entries.set(allBut(id));
      }),
  };
}

export async function loadCatalogues(
  tables: WorkspaceTables,
): Promise<Catalogues & { powders: Rereadable }> {
  const powders = await loadCatalogue<Powder>(tables, "powder", {
    pricePerKg: plain(),
    densityGcm3: plain(),
    recoveryPct: optional(),
  });
  const deletedPowders = await loadStored(tables, "deletedPowders", NONE_DELETED);
  return {
    pairedGuns: await loadCatalogue<PairedGun>(tables, "gun", {
      bleId: plain(),
      firmware: plain(),
      favourite: flag,
      lastSeenAt: plain(),
    }),
    recipes: await loadCatalogue<Recipe>(tables, "recipe", {
      kV: plain(),
      mA: plain(),
      powderFlowPct: plain(),
      airFlowM3h: plain(),
    }),
    groups: await loadCatalogue<GunGroup>(tables, "gunGroup", {
      serials: json(),
      recoveryPct: optional(),
    }),
    setups: await loadCatalogue<BoothSetup>(tables, "boothSetup", {
      groupId: plain(),
      setpoints: json(),
    }),
    powders: { ...powders, ...withLastingIds(powders, deletedPowders) },
  };
}

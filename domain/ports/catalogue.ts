import type { Signal } from "@/core/signal";
import type { BoothSetup, GunGroup, Powder, Recipe } from "@/domain/catalogue/entries";
import type { Prices } from "@/domain/costs/prices";
import type { PairedGun } from "@/domain/guns/paired-gun";

/** A short list kept in memory, sorted by name. It changes only after a write has succeeded. */
export type Catalogue<Entry extends { id: string }> = Signal<readonly Entry[]> & {
  find(id: string): Entry | undefined;
  /** Replaces the entry with this id, or adds one; without an id it gets a new one. */
  save(entry: Omit<Entry, "id"> & { id?: string }): Promise<Entry>;
  /** Changes these fields alone. An entry that has gone stays gone. */
  update(id: string, change: Partial<Omit<Entry, "id">>): Promise<void>;
  remove(id: string): Promise<void>;
};

/** One stored value, kept in memory. It changes only after a write has succeeded. */
export type Stored<Value> = Signal<Value> & { update(change: Partial<Value>): Promise<void> };

export type PriceList = Signal<Prices> & {
  /** Powders' prices, by id, change with it or not at all: none is left in another currency. */
  update(change: Partial<Prices>, powderPrices?: Record<string, number | null>): Promise<void>;
};

export type Catalogues = {
  pairedGuns: Catalogue<PairedGun>;
  recipes: Catalogue<Recipe>;
  groups: Catalogue<GunGroup>;
  setups: Catalogue<BoothSetup>;
  powders: Catalogue<Powder>;
};

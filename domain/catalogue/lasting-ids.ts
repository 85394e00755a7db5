import type { NamedRef } from "@/domain/catalogue/entries";
import { nameKey } from "@/domain/input/text-rule";
import type { Catalogue, Stored } from "@/domain/ports/catalogue";

export const NONE_DELETED: { entries: readonly NamedRef[] } = { entries: [] };

/** An entry that is deleted and added again under its name gets its id back, and so all that refers to it. */
export function withLastingIds<Entry extends NamedRef>(
  catalogue: Catalogue<Entry>,
  deleted: Stored<typeof NONE_DELETED>,
): Pick<Catalogue<Entry>, "save" | "remove"> {
  const unlisted = (): NamedRef[] => deleted.get().entries.filter(({ id }) => !catalogue.find(id));
  return {
    save(entry) {
      const former = unlisted().find(({ name }) => nameKey(name) === nameKey(entry.name));
      return catalogue.save({ ...entry, id: entry.id ?? former?.id });
    },
    async remove(id) {
      const name = catalogue.find(id)?.name;
      if (name) await deleted.update({ entries: [{ id, name }, ...unlisted()] });
      await catalogue.remove(id);
    },
  };
}

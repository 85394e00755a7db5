import type { NamedRef } from "@/domain/catalogue/entries";
import type { AnalysisSource } from "@/domain/ports/analysis-source";
import type { Catalogues } from "@/domain/ports/catalogue";

type Named = Partial<Record<"powder" | "group", NamedRef | null>>;

/** A run keeps the names that it was recorded with. Analysis uses today's, where the entry is still listed. */
export function withPresentNames(
  source: AnalysisSource,
  { powders, groups }: Catalogues,
): AnalysisSource {
  return {
    ...source,
    async runs(...request) {
      const rows = await source.runs(...request);
      for (const { powder, group } of rows as Named[]) {
        if (powder) powder.name = powders.find(powder.id)?.name ?? powder.name;
        if (group) group.name = groups.find(group.id)?.name ?? group.name;
      }
      return rows;
    },
  };
}

import type { ReactNode } from "react";
import { SearchSelect } from "@/components/pickers/search-select";
import { useWording } from "@/components/wording";
import { useStoredQuery, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import type { NamedRef } from "@/domain/catalogue/entries";
import { recentFirst } from "@/domain/input/search";

/** Stands for "no powder" in a picker, whose values are strings. */
const NO_POWDER = "none";

type Props = {
  label: string;
  value: string | null;
  onChange(powderId: string | null): void;
  /** A run's own powder, offered even if it has since left the list. */
  ownPowder?: NamedRef | null;
};

/** Draws nothing in a shop that lists no powders. */
export function PowderField({ label, value, onChange, ownPowder }: Props): ReactNode {
  const { t } = useWording();
  const listed = useSignal(useWorkspace().powders);
  const recent = useStoredQuery(["recentPowders"], ({ racks }) => racks.recentPowders());
  const unlisted = ownPowder && !listed.some(({ id }) => id === ownPowder.id) ? [ownPowder] : [];
  const powders = [...unlisted, ...recentFirst(listed, recent.data ?? [])];
  if (powders.length === 0) return null;
  return (
    <SearchSelect
      label={label}
      doneLabel={t("common.done")}
      options={[
        { value: NO_POWDER, label: t("runs.plan.defaultPowder") },
        ...powders.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={powders.find(({ id }) => id === value)?.id ?? NO_POWDER}
      onChange={(picked) => onChange(picked === NO_POWDER ? null : picked)}
    />
  );
}
